import { fireEvent, screen } from '@testing-library/react-native';

import type { Role, Schemas } from '@typings/api';

import { createTestApp } from '../../support/createTestApp';
import { fillFields, openTab, pressButton } from '../../support/formActions';

async function openSettings(role: Role) {
  const app = createTestApp();
  const session = app.accounts.addUser({ role });
  await app.launch(session);
  await openTab('Settings');
  await screen.findByText('Swath version 1.0.0');
  return { app, session };
}

test('a mower cannot edit the company', async () => {
  await openSettings('mower');

  expect(screen.queryByText('Company name')).not.toBeOnTheScreen();
});

test('choosing Spanish translates the app', async () => {
  await openSettings('mower');

  await pressButton(/Language/);
  await fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Calidad de las fotos')).toBeOnTheScreen();
});

test('a new name shows once it is saved', async () => {
  await openSettings('mower');

  await pressButton(/Your name/);
  await fillFields({ 'Your name': 'Luis Ortega' });
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Luis Ortega/ })).toBeOnTheScreen();
});

test('a new time zone shows once it is saved', async () => {
  const { app, session } = await openSettings('admin');
  app.api.on<Schemas['OrganizationUpdate']>('PATCH /organization', ({ body }) => ({
    ...session.organization,
    ...body,
  }));

  await pressButton(/Time zone/);
  await fireEvent.press(screen.getByRole('radio', { name: 'Pacific Time' }));

  expect(await screen.findByRole('button', { name: /Pacific Time/ })).toBeOnTheScreen();
});

test('signing out returns to Sign in', async () => {
  await openSettings('mower');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
