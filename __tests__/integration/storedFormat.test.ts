import { getJobId, getRouteId } from '@utils/ids';

import storeVersion1 from './fixtures/storeVersion1.json';
import { setUpAdmin } from './support/company';

const YARD_ID = 'cedd56c2-8d57-41ef-97e8-0d3f7904efc9';
const PHOTO_IDS = ['042609cf-754d-42ee-a6b8-a659906839ea', 'cd8cef31-35d2-4062-bd3b-d46421445dd1'];

// A phone can be updated with unsent work on it. Never edit this fixture: add one for a new version.
test('a queue that version 1 stored, with every kind of write, is sent', async () => {
  const { company, phone } = await setUpAdmin();
  const userId = company.admin.user.id;
  const routeId = getRouteId(userId, '2026-06-08');
  const jobId = getJobId(routeId, YARD_ID);
  const entries = Object.entries(storeVersion1).map(([key, record]) => [
    key,
    JSON.stringify(record)
      .replaceAll('USER_ID', userId)
      .replaceAll('ROUTE_ID', routeId)
      .replaceAll('JOB_ID', jobId),
  ]);
  await phone.device.services.storage
    .openStore(`user-${userId}`)
    .setMany(Object.fromEntries(entries));
  await Promise.all(PHOTO_IDS.map(id => phone.capturePhoto(id)));

  await phone.restart();
  await phone.sync();

  expect(await company.fetchJob(jobId)).toMatchObject({
    status: 'completed',
    verifiedAt: expect.any(String),
    yard: { gateCode: '0471' },
    photos: [{ kind: 'before' }, { kind: 'after' }],
    notes: [{ text: 'Edged the drive' }],
    issues: [{ status: 'resolved' }],
  });
});

test('another schema version drops the cache and keeps the queue', async () => {
  const { company, phone, jobId } = await setUpAdmin();
  phone.goOffline();
  await phone.writes.addNote(jobId, 'Edged the drive');
  const store = phone.device.services.storage.openStore(`user-${company.admin.user.id}`);
  await store.setItem('schemaVersion', '0');

  await phone.restart();

  expect(phone.state.serverData.jobs).toEqual({});
  expect(phone.queue).toHaveLength(1);
});
