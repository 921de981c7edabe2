import { getPhotoPath } from '@services/device/paths';
import { isRangeLoaded } from '@services/sync/rules/views';
import { shiftDate } from '@utils/dates';
import { createId } from '@utils/ids';

import { createYardDraft, mowYard, setUpAdmin, setUpMower, startJob } from './support/company';
import * as faults from './support/faults';
import type { Phone } from './support/phone';

const DAY_MS = 86_400_000;

describe('an app that is killed while it sends a finished job', () => {
  // Sending the job's four items takes 10 storage writes.
  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'loses and repeats nothing after storage write %i',
    async writeCount => {
      const { company, phone, jobId } = await setUpMower();
      phone.goOffline();
      await mowYard(phone, jobId);
      phone.writesUntilCrash = writeCount;
      await phone.reconnect();
      expect(phone.hasCrashed).toBe(true);

      await phone.restart();
      await phone.sync();

      expect(phone.queue).toEqual([]);
      expect(await company.fetchJob(jobId)).toMatchObject({
        photos: [{ kind: 'before' }, { kind: 'after' }],
        events: [{ type: 'scheduled' }, { type: 'started' }, { type: 'completed' }],
      });
    },
  );
});

describe('a pending photo whose file is gone', () => {
  async function setUpMissingPhoto() {
    const { company, phone, jobId } = await setUpMower();
    phone.goOffline();
    const [beforePhotoId] = await mowYard(phone, jobId);
    await mowYard(phone, company.jobIds[1]);
    await phone.device.services.files.remove(getPhotoPath(beforePhotoId));
    await phone.reconnect();
    return { company, phone, jobId };
  }

  test('does not block other jobs', async () => {
    const { company } = await setUpMissingPhoto();
    expect((await company.fetchJob(company.jobIds[1])).status).toBe('completed');
  });

  test('can be left out, which flags its job', async () => {
    const { company, phone, jobId } = await setUpMissingPhoto();

    await phone.engine.discard(phone.queue[0]);
    await phone.sync();

    const job = await company.fetchJob(jobId);
    expect(job.status).toBe('completed');
    expect(job.flagReasons).toContain('photo_missing');
  });
});

test('a photo whose file is gone is not reported as lost when the server has it', async () => {
  const { phone, jobId } = await setUpMower();
  phone.intercept = faults.dropResponse;
  const photoId = await phone.takePhoto(jobId, 'before');
  await phone.waitUntilIdle();

  await phone.device.services.files.remove(getPhotoPath(photoId));
  await phone.reconnect();

  expect(phone.queue).toEqual([]);
});

test('an offline launch with an expired access token shows the week', async () => {
  const { company, phone, jobId } = await setUpMower();
  const { refreshToken } = company.mower;
  await phone.device.services.tokenStorage.save({ accessToken: 'expired', refreshToken });
  phone.goOffline();

  await phone.restart();
  await phone.waitUntilIdle();

  expect(phone.state.session.status).toBe('signedIn');
  const week = { from: company.today, to: shiftDate(company.today, 7) };
  expect(isRangeLoaded(phone.data, week)).toBe(true);
  expect(phone.data.jobs[jobId].yard.address).toBe('58 Juniper Lane');
});

describe('a full disk', () => {
  test('fails the action and shows no change', async () => {
    const { phone, jobId } = await setUpMower();
    phone.device.settings.update({ isDiskFull: true });

    await expect(phone.writes.skipJob(jobId, 'Rain')).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(phone.data.jobs[jobId].status).toBe('scheduled');
  });

  test('does not stop uploads, which free space', async () => {
    const { phone, jobId } = await setUpMower();
    phone.goOffline();
    const photoId = await phone.takePhoto(jobId, 'before');

    phone.device.settings.update({ isDiskFull: true });
    await phone.reconnect();

    expect(phone.queue).toEqual([]);
    expect(phone.hasPhotoFile(photoId)).toBe(false);
  });

  test('does not keep a completion from the server', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.goOffline();
    await mowYard(phone, jobId);

    phone.device.settings.update({ isDiskFull: true });
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).status).toBe('completed');
  });
});

test('a batch of 220 yards is stored by one write', async () => {
  const { phone } = await setUpAdmin();
  phone.goOffline();
  phone.writesUntilCrash = 1;

  const yards = Array.from({ length: 220 }, () => createYardDraft());
  await expect(phone.writes.saveYards(yards)).rejects.toThrow();
  await phone.restart();

  expect(phone.queue).toHaveLength(220);
});

describe('a launch after a sync two weeks later', () => {
  test('prunes sent jobs and their photos', async () => {
    const { phone, jobId } = await setUpMower();
    const [photoId] = await mowYard(phone, jobId);
    await phone.sync();
    phone.intercept = faults.shiftServerTime(14 * DAY_MS);
    await phone.sync();

    await phone.restart();
    await phone.waitUntilIdle();

    const keys = [...phone.disk.entries.keys()];
    expect(keys.filter(key => key.includes(jobId) || key.includes(photoId))).toEqual([]);
  });

  test('keeps unsent work', async () => {
    const { phone, jobId } = await setUpMower();
    phone.goOffline();
    const photoIds = await mowYard(phone, jobId);
    const shiftedServer = faults.shiftServerTime(14 * DAY_MS);
    phone.intercept = (request, forward) =>
      (request.endpoint.startsWith('GET') ? shiftedServer : faults.dropRequest)(request, forward);
    await phone.sync();

    await phone.restart();

    expect(phone.data.jobs[jobId].status).toBe('completed');
    expect(photoIds.map(id => phone.hasPhotoFile(id))).toEqual([true, true]);
  });
});

describe('an unchanged route is answered with 304', () => {
  async function getRoutePollStatuses(phone: Phone) {
    const statuses: number[] = [];
    phone.intercept = faults.onEndpoint('GET /routes', async (_request, forward) => {
      const response = await forward();
      statuses.push(response.status);
      return response;
    });
    await phone.sync();
    return statuses;
  }

  test('with an empty queue', async () => {
    const { phone } = await setUpMower();
    expect(await getRoutePollStatuses(phone)).toEqual([304]);
  });

  test('while a failed item waits for the user', async () => {
    const { phone, jobId } = await setUpMower();
    const takenAt = new Date().toISOString();
    await phone.writes.addPhoto({ id: createId(), jobId, kind: 'before', takenAt });
    await phone.restart();
    await phone.sync();

    expect(await getRoutePollStatuses(phone)).toEqual([304]);
  });
});

describe('the photo cache', () => {
  test("has the previous visit's photo without signal", async () => {
    const { company, phone, jobId } = await setUpMower();
    const [, afterPhotoId] = await mowYard(phone, jobId);
    await company.saveRoute({ yardIds: company.yardIds }, undefined, shiftDate(company.today, 1));
    await phone.sync();
    await phone.engine.photoCache.clear();

    await phone.engine.photoCache.prefetchPreviousVisits();
    phone.goOffline();

    await expect(phone.engine.photoCache.loadPhoto(afterPhotoId, 'thumbnail')).resolves.toContain(
      afterPhotoId,
    );
  });

  test("does not keep a captive portal's page as a photo", async () => {
    const { phone, jobId } = await setUpMower();
    const photoId = await startJob(phone, jobId);
    await phone.sync();
    await phone.engine.photoCache.clear();
    phone.intercept = faults.showCaptivePortal;

    await expect(phone.engine.photoCache.loadPhoto(photoId, 'full')).rejects.toThrow();

    expect([...phone.disk.entries.keys()].filter(key => key.includes(photoId))).toEqual([]);
  });
});
