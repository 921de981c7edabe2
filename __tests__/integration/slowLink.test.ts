import { MAX_PARALLEL_PHOTOS } from '@services/sync/rules/sendOrder';
import { POLL_INTERVAL_MS } from '@services/sync/syncLoop';

import { setUpMower } from './support/company';
import * as faults from './support/faults';

/** Starts a photo upload whose response does not arrive before `release` is called. */
async function startSlowUpload() {
  const setup = await setUpMower();
  const { fault, answered, release } = faults.holdResponse();
  setup.phone.intercept = faults.onEndpoint('POST /photos', fault);
  await setup.phone.takePhoto(setup.jobId, 'before');
  await answered;
  return { ...setup, release };
}

test.each([400_000, 1_500_000])(
  'the timeout lets parallel photos of %i bytes finish at 50 kbit/s',
  async sizeBytes => {
    const { phone, jobId } = await setUpMower();
    const upload = jest.spyOn(phone.device.services.transfer, 'upload');
    phone.goOffline();

    const photo = await phone.capturePhoto(undefined, new Uint8Array(sizeBytes));
    await phone.writes.addPhoto({ ...photo, jobId, kind: 'before' });
    await phone.sync();

    const durationMs = (MAX_PARALLEL_PHOTOS * sizeBytes * 8) / 50;
    expect(upload.mock.calls[0][0].timeoutMs).toBeGreaterThan(durationMs);
  },
);

test('a write does not wait for a slow pull', async () => {
  const { company, phone, jobId } = await setUpMower();
  const { fault, answered, release } = faults.holdResponse();
  phone.intercept = faults.onEndpoint('GET /routes', fault, 1);
  void phone.sync();
  await answered;

  await phone.writes.skipJob(jobId, 'Rain');
  await phone.waitUntil(() => phone.queue.length === 0);
  release();

  expect((await company.fetchJob(jobId)).status).toBe('skipped');
});

test("a write does not wait for another job's slow upload", async () => {
  const { company, phone, release } = await startSlowUpload();

  await phone.writes.skipJob(company.jobIds[1], 'Rain');
  await phone.waitUntil(() => phone.queue.length === 1);
  release();

  expect((await company.fetchJob(company.jobIds[1])).status).toBe('skipped');
});

test('a route change arrives during a slow upload', async () => {
  const { company, phone, release } = await startSlowUpload();
  await company.saveRoute({ removedYardIds: [company.yardIds[1]] });

  phone.fireTimers(POLL_INTERVAL_MS);
  await phone.waitUntil(() => phone.data.jobs[company.jobIds[1]] === undefined);

  expect(phone.queue).toMatchObject([{ entity: 'photo' }]);
  release();
});
