import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@services/device/native/crashReporter';

// The real SDK runs here. Without its native module it sends events through `fetch`.
const sendRequest = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response());

const USER_DATA = {
  gateCode: '#4471*',
  address: '58 Juniper Lane',
  email: 'luis@example.com',
  token: 'eyJhbGciOi.secret',
};

test('Sentry is not started without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('Failure'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('a reported error', () => {
  let payload = '';

  beforeAll(async () => {
    const crashReporter = createCrashReporter('http://key@127.0.0.1/1');
    const text = Object.values(USER_DATA).join(' ');
    Sentry.addBreadcrumb({ category: 'touch', message: text, data: USER_DATA });
    Sentry.setUser({ email: USER_DATA.email });
    Sentry.setExtras(USER_DATA);
    Sentry.setContext('job', USER_DATA);
    crashReporter.captureError(new RangeError(text, { cause: new Error(text) }));
    crashReporter.captureError({ config: { data: USER_DATA } });
    await Sentry.flush();
    payload = sendRequest.mock.calls.map(([, init]) => init?.body).join('\n');
  });

  afterAll(() => Sentry.close());

  test('keeps its type and stack', () => {
    expect(payload).toContain('"type":"RangeError","stacktrace":{"frames":[{');
  });

  test.each(Object.entries(USER_DATA))('carries no %s', (_, value) => {
    expect(payload).not.toContain(value);
  });

  test('leaves no breadcrumb for a native crash to include', () => {
    expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
  });
});
