import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas, TeamMember } from '@typings/api';

import { createTestApp } from '../../support/createTestApp';
import { fillFields, openTab, pressButton } from '../../support/formActions';

const INVITE_URL = 'https://swath.example.com/invite/token';

const INVITED_MEMBER: TeamMember = {
  id: 'invite-1',
  email: 'luis@example.com',
  displayName: 'luis@example.com',
  role: 'mower',
  status: 'invited',
  lastSyncedAt: null,
  inviteExpiresAt: '2099-01-01T00:00:00Z',
};

async function openTeam(members: TeamMember[]) {
  const app = createTestApp();
  app.api.on('GET /team', () => ({ items: members }));
  await app.launch(app.accounts.addUser({ role: 'admin' }));
  await openTab('Team');
  return app;
}

test('an invite is shared in the language chosen for it', async () => {
  const app = await openTeam([]);
  app.api.on<Schemas['InviteRequest']>('POST /auth/invites', ({ body }) => ({
    ...body,
    inviteUrl: INVITE_URL,
  }));

  await pressButton('Invite a mower');
  await fillFields({ 'E-mail': 'luis@example.com' });
  await fireEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await pressButton('Send invite');
  await pressButton('Share invite link');

  expect(app.device.output.get().sharedMessages).toEqual([
    `Únete a Maple Ridge Lawn Care en Swath: ${INVITE_URL}`,
  ]);
});

test('an invite past its expiry is marked as expired', async () => {
  await openTeam([{ ...INVITED_MEMBER, inviteExpiresAt: '2020-01-01T00:00:00Z' }]);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('a revoked invite leaves the list', async () => {
  const members = [INVITED_MEMBER];
  const app = await openTeam(members);
  app.api.on('DELETE /auth/invites/invite-1', () => {
    members.pop();
    return new Response(null, { status: 204 });
  });

  await pressButton(/luis@example.com/);
  await pressButton(/Revoke invite/);
  await pressButton('Revoke invite');

  await waitFor(() => expect(screen.queryByText('luis@example.com')).not.toBeOnTheScreen());
});

test('resending an invite offers its new link', async () => {
  const app = await openTeam([INVITED_MEMBER]);
  app.api.on('POST /auth/invites/invite-1/resend', () => ({
    language: 'en',
    inviteUrl: INVITE_URL,
  }));

  await pressButton(/luis@example.com/);
  await pressButton(/Resend invite/);
  await pressButton('Resend invite');
  await pressButton('Share invite link');

  expect(app.device.output.get().sharedMessages).toEqual([expect.stringContaining(INVITE_URL)]);
});
