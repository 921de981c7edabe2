import { screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from './support/createTestApp';

test('a stored admin session opens the admin tabs', async () => {
  const app = createTestApp();

  await app.launch(app.accounts.addUser({ role: 'admin' }));

  expect(await screen.findByRole('tab', { name: 'Yards' })).toBeOnTheScreen();
});

test('launching signed in loads the routes', async () => {
  const app = createTestApp();

  await app.launch(app.accounts.addUser({ role: 'mower' }));

  await waitFor(() =>
    expect(app.api.requests.map(request => request.endpoint)).toContain('GET /routes'),
  );
});
