import { createAppConfig } from '@services/device/native/appConfig';

function getApiUrl(apiUrl: string | undefined, isDebugBuild: boolean) {
  return createAppConfig({ apiUrl, isDebugBuild, appVersion: '1.0.0' }).apiUrl;
}

test('a trailing slash is removed', () => {
  expect(getApiUrl('https://example.com/api/', false)).toBe('https://example.com/api');
});

test('a debug build accepts http', () => {
  expect(getApiUrl('http://localhost:8000', true)).toBe('http://localhost:8000');
});

test('a release build refuses http', () => {
  expect(() => getApiUrl('http://example.com', false)).toThrow('must start with https://');
});

test.each([undefined, '', 'example.com'])('the address %p is refused by name', apiUrl => {
  expect(() => getApiUrl(apiUrl, true)).toThrow('API_URL');
});
