import { screen } from '@testing-library/react-native';

import { createI18n } from '@locales/i18n';
import type { Schemas } from '@typings/api';

import { FAKE_PASSWORD } from '../../../dev/fakes/fakeAccounts';
import { createTestApp } from '../../support/createTestApp';
import { fillFields, pressButton } from '../../support/formActions';

const { t } = createI18n('en');

const SIGN_UP_FIELDS = {
  'Company name': 'Green Acres',
  'Your name': 'Dana',
  'E-mail': 'dana@example.com',
  Password: FAKE_PASSWORD,
};

test('a mower who signs in gets the mower’s tabs', async () => {
  const app = createTestApp();
  app.accounts.addUser({ email: 'luis@example.com', role: 'mower' });
  await app.launch();

  await fillFields({ 'E-mail': ' Luis@Example.com ', Password: FAKE_PASSWORD });
  await pressButton('Sign in');

  expect(await screen.findAllByRole('tab')).toHaveLength(2);
});

test('a failed sign-in keeps what was typed', async () => {
  const app = createTestApp({ settings: { isAirplaneMode: true } });
  await app.launch();

  await fillFields({ 'E-mail': 'luis@example.com', Password: FAKE_PASSWORD });
  await pressButton('Sign in');

  await screen.findByText(t('errors.no_connection'));
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_PASSWORD);
});

test('sign-up says that an address is in use', async () => {
  const app = createTestApp();
  app.accounts.addUser({ email: 'dana@example.com' });
  await app.launch();
  await app.navigate('SignUp');

  await fillFields(SIGN_UP_FIELDS);
  await pressButton('Create company');

  expect(await screen.findByText(t('errors.email_in_use'))).toBeOnTheScreen();
});

test('sign-up falls back to UTC when the server does not know the phone’s time zone', async () => {
  const app = createTestApp({ settings: { timeZone: 'GMT+05:30' } });
  const refusal = { code: 'validation_failed', fields: { timeZone: 'unknown' } };
  app.api.on<Schemas['SignUpRequest']>('POST /auth/signup', ({ body }) =>
    body.timeZone === 'UTC' ? app.accounts.addUser() : Response.json(refusal, { status: 422 }),
  );
  await app.launch();
  await app.navigate('SignUp');

  await fillFields(SIGN_UP_FIELDS);
  await pressButton('Create company');

  expect(await screen.findByRole('tab', { name: 'Yards' })).toBeOnTheScreen();
});

test('a pasted invite code fills in the e-mail address', async () => {
  const app = createTestApp();
  await app.launch();
  await pressButton('I have an invite');

  await fillFields({ 'Code or link': app.accounts.addInvite('luis@example.com') });
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('luis@example.com')).toBeOnTheScreen();
});

test('accepting an invite opens Today', async () => {
  const app = createTestApp();
  await app.launch();
  await app.navigate('AcceptInvite', { token: app.accounts.addInvite('luis@example.com') });

  await fillFields({ 'Your name': 'Luis', Password: FAKE_PASSWORD });
  await pressButton('Join the crew');

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});
