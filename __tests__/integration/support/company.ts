import type { YardDraft } from '@services/sync/writes';
import type { AuthSession, JobDetail, Route } from '@typings/api';
import { getDateInZone } from '@utils/dates';
import { createId, getJobId, getRouteId } from '@utils/ids';

import { getApiUrl } from './network';
import { Phone } from './phone';

export const POSITION = { lat: 39.78, lng: -89.65, accuracyM: 8, isMocked: false };
const PASSWORD = 'green-stripes-42';

/** Calls the server directly, without the app. */
export async function sendRequest(endpoint: string, session: AuthSession | null, body?: object) {
  const [method, path] = endpoint.split(' ');
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${endpoint} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}

export async function requestJson<T>(...args: Parameters<typeof sendRequest>) {
  return (await (await sendRequest(...args)).json()) as T;
}

export function logIn({ user }: AuthSession) {
  const body = { email: user.email, password: PASSWORD };
  return requestJson<AuthSession>('POST /auth/login', null, body);
}

export function createYardDraft(fields: Partial<YardDraft> = {}): YardDraft {
  return {
    id: createId(),
    name: 'Okafor residence',
    address: '58 Juniper Lane',
    lat: POSITION.lat,
    lng: POSITION.lng,
    isPinConfirmed: true,
    radiusM: 150,
    clientName: null,
    gateCode: null,
    notes: '',
    archived: false,
    schedule: null,
    ...fields,
  };
}

export async function addMower(admin: AuthSession, displayName: string) {
  const email = `${createId()}@example.com`;
  const invite = await requestJson<{ inviteUrl: string }>('POST /auth/invites', admin, { email });
  const body = { token: invite.inviteUrl.split('/').pop(), displayName, password: PASSWORD };
  return requestJson<AuthSession>('POST /auth/accept-invite', null, body);
}

/** A time zone in which it is about noon, so that the date does not change during a test. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** A new organization whose mower has a route today with `yardCount` stops. */
export async function createCompany({ yardCount = 3, timeZone = getNoonTimeZone() } = {}) {
  const admin = await requestJson<AuthSession>('POST /auth/signup', null, {
    organizationName: 'Maple Ridge Lawn Care',
    displayName: 'Dana',
    email: `${createId()}@example.com`,
    password: PASSWORD,
    timeZone,
  });
  const mower = await addMower(admin, 'Luis');
  const today = getDateInZone(Date.now(), timeZone);
  const yards = Array.from({ length: yardCount }, () => createYardDraft());
  for (const { id, ...yard } of yards) {
    await sendRequest(`PUT /yards/${id}`, admin, { ...yard, updatedAt: new Date() });
  }
  const yardIds = yards.map(yard => yard.id);

  /** Saves a route from outside the phones under test, as another admin would. */
  function saveRoute(fields: object, mowerId = mower.user.id, date = today) {
    const body = { mowerId, date, yardIds: [], updatedAt: new Date(), ...fields };
    return sendRequest(`PUT /routes/${getRouteId(mowerId, date)}`, admin, body);
  }
  await saveRoute({ yardIds });

  return {
    admin,
    mower,
    today,
    yards,
    yardIds,
    jobIds: yardIds.map(yardId => getJobId(getRouteId(mower.user.id, today), yardId)),
    saveRoute,
    fetchJob: (jobId: string) => requestJson<JobDetail>(`GET /jobs/${jobId}`, admin),
    async fetchCsv(from: string, to = today) {
      const response = await sendRequest(`GET /reports/csv?from=${from}&to=${to}`, admin);
      // Response.text() would drop the byte order mark.
      return Buffer.from(await response.arrayBuffer()).toString();
    },
    fetchRoutes: async (from = today, to = from) =>
      (await requestJson<{ items: Route[] }>(`GET /routes?from=${from}&to=${to}`, admin)).items,
  };
}

export type Company = Awaited<ReturnType<typeof createCompany>>;

/** A company and its mower's phone, which has synced once. */
export async function setUpMower(options?: Parameters<typeof createCompany>[0]) {
  const company = await createCompany(options);
  return { company, phone: await Phone.signIn(company.mower), jobId: company.jobIds[0] };
}

export async function setUpAdmin() {
  const company = await createCompany();
  return { company, phone: await Phone.signIn(company.admin), jobId: company.jobIds[0] };
}

export async function startJob(phone: Phone, jobId: string) {
  const photoId = await phone.takePhoto(jobId, 'before');
  await phone.writes.startJob(jobId, POSITION);
  return photoId;
}

export async function completeJob(phone: Phone, jobId: string) {
  const photoId = await phone.takePhoto(jobId, 'after');
  await phone.writes.completeJob(jobId, POSITION);
  return photoId;
}

/** Resolves to the ids of the before and after photos. */
export async function mowYard(phone: Phone, jobId: string) {
  return [await startJob(phone, jobId), await completeJob(phone, jobId)];
}

/** A mower's phone without signal, whose queue holds the four items of a finished job. */
export async function setUpUnsentJob() {
  const setup = await setUpMower();
  setup.phone.goOffline();
  await mowYard(setup.phone, setup.jobId);
  await setup.phone.waitUntilIdle();
  return setup;
}
