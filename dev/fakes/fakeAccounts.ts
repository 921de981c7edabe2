import type { AuthSession, Organization, Schemas, User } from '@typings/api';
import { createId } from '@utils/ids';

import { createErrorResponse, type FakeApi, type FakeRequest } from './fakeApi';

type UserRow = { session: AuthSession; password: string };

type FakeAccounts = {
  addUser(fields?: Partial<User>, password?: string): AuthSession;
  /** Returns the token of a new invite to the default organization. */
  addInvite(email: string): string;
};

export const FAKE_PASSWORD = 'green-stripes-42';

function createOrganization(name: string, timeZone: string): Organization {
  return { id: createId(), name, timeZone, createdAt: new Date().toISOString() };
}

/** Answers the account calls of `api` from an in-memory user table. */
export function addFakeAccounts(api: FakeApi): FakeAccounts {
  const defaultOrganization = createOrganization('Maple Ridge Lawn Care', 'America/Chicago');
  const rows: UserRow[] = [];
  const invitedEmails = new Map<string, string>();

  function addUser(
    fields: Partial<User> = {},
    password = FAKE_PASSWORD,
    organization = defaultOrganization,
  ): AuthSession {
    const user: User = {
      id: createId(),
      orgId: organization.id,
      email: 'dana@example.com',
      displayName: 'Dana Whitfield',
      role: 'admin',
      status: 'active',
      language: 'en',
      createdAt: organization.createdAt,
      ...fields,
    };
    const session = { user, organization, accessToken: createId(), refreshToken: createId() };
    rows.push({ session, password });
    return session;
  }

  function findRow(email: string): UserRow | undefined {
    return rows.find(({ session }) => session.user.email === email.trim().toLowerCase());
  }

  function updateAccount({ headers, body }: FakeRequest<Partial<User>>): object {
    const row = rows.find(
      ({ session }) => headers.get('Authorization') === `Bearer ${session.accessToken}`,
    );
    if (!row) {
      return createErrorResponse(401, 'not_authenticated');
    }
    row.session = { ...row.session, user: { ...row.session.user, ...body } };
    return { user: row.session.user, organization: row.session.organization };
  }

  api.on<Schemas['SignUpRequest']>('POST /auth/signup', ({ body }) => {
    const { email, displayName, password, organizationName, timeZone } = body;
    return findRow(email)
      ? createErrorResponse(409, 'email_in_use')
      : addUser({ email, displayName }, password, createOrganization(organizationName, timeZone));
  });
  api.on<Schemas['LoginRequest']>('POST /auth/login', ({ body }) => {
    const row = findRow(body.email);
    return row && row.password === body.password
      ? row.session
      : createErrorResponse(401, 'invalid_credentials');
  });
  api.on<Schemas['InviteTokenRequest']>('POST /auth/invite-details', ({ body }) => {
    const email = invitedEmails.get(body.token);
    return email
      ? { email, organizationName: defaultOrganization.name }
      : createErrorResponse(404, 'invite_invalid');
  });
  api.on<Schemas['AcceptInviteRequest']>('POST /auth/accept-invite', ({ body }) => {
    const email = invitedEmails.get(body.token);
    invitedEmails.delete(body.token);
    return email
      ? addUser({ email, displayName: body.displayName, role: 'mower' }, body.password)
      : createErrorResponse(404, 'invite_invalid');
  });
  api.on('POST /auth/logout', () => new Response(null, { status: 204 }));
  api.on('GET /auth/me', updateAccount);
  api.on('PATCH /auth/me', updateAccount);

  return {
    addUser,
    addInvite(email) {
      const token = createId();
      invitedEmails.set(token, email);
      return token;
    },
  };
}
