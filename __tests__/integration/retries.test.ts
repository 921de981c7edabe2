import { hasFailed } from '@services/sync/rules/retry';
import { POLL_INTERVAL_MS } from '@services/sync/syncLoop';

import { completeJob, mowYard, POSITION, setUpMower, startJob } from './support/company';
import * as faults from './support/faults';

describe('a response that is lost after the server has committed', () => {
  test('stores a photo once', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.intercept = faults.onEndpoint('POST /photos', faults.dropResponse, 1);

    const photoId = await phone.takePhoto(jobId, 'before');
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).photos).toMatchObject([{ id: photoId }]);
  });

  test('does not get the tenth photo refused as an eleventh', async () => {
    const { phone, jobId } = await setUpMower();
    for (let count = 0; count < 9; count++) {
      await phone.takePhoto(jobId, 'before');
    }
    await phone.sync();
    phone.intercept = faults.onEndpoint('POST /photos', faults.dropResponse, 1);

    await phone.takePhoto(jobId, 'after');
    await phone.reconnect();

    expect(phone.queue).toEqual([]);
    expect(phone.data.jobs[jobId].photos).toHaveLength(10);
  });

  test('stores a note once', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.intercept = faults.onEndpoint('PUT /notes', faults.dropResponse, 1);

    await phone.writes.addNote(jobId, 'Edged the drive');
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).notes).toMatchObject([{ text: 'Edged the drive' }]);
  });

  test('stores an issue once', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.intercept = faults.onEndpoint('PUT /issues', faults.dropResponse, 1);

    await phone.writes.reportIssue({ jobId, type: 'dog', text: '' });
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).issues).toMatchObject([{ type: 'dog' }]);
  });

  test('records a start once', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.intercept = faults.onEndpoint('PUT /jobs', faults.dropResponse, 1);

    await startJob(phone, jobId);
    await phone.reconnect();

    const { events } = await company.fetchJob(jobId);
    expect(events.map(event => event.type)).toEqual(['scheduled', 'started']);
  });
});

describe('while a Start is in flight', () => {
  async function setUpStartInFlight() {
    const setup = await setUpMower();
    const { fault, answered, release } = faults.holdResponse();
    setup.phone.intercept = faults.onEndpoint('PUT /jobs', fault, 1);
    await startJob(setup.phone, setup.jobId);
    await answered;
    return { ...setup, release };
  }

  test('its acknowledgement does not remove a Complete that was queued since', async () => {
    const { company, phone, jobId, release } = await setUpStartInFlight();

    await completeJob(phone, jobId);
    release();
    await phone.sync();

    expect((await company.fetchJob(jobId)).status).toBe('completed');
  });

  test('tapping "Sync now" twice does not send it again', async () => {
    const { phone, jobId, release } = await setUpStartInFlight();

    const syncs = [phone.sync(), phone.sync()];
    release();
    await Promise.all(syncs);

    expect(phone.requests.filter(request => request === `PUT /jobs/${jobId}`)).toHaveLength(1);
  });
});

test.each([
  ['401', faults.respondWith(401, 'not_authenticated')],
  ['413', faults.respondWith(413, 'photo_too_large')],
  ['500', faults.respondWith(500)],
  ['an HTML 200', faults.showCaptivePortal],
  ['a 200 about another photo', async () => Response.json({ id: 'other' })],
])('an upload answered with %s keeps its file and its queue item', async (_name, fault) => {
  const { phone, jobId } = await setUpMower();
  phone.intercept = faults.onEndpoint('POST /photos', fault);

  const photoId = await phone.takePhoto(jobId, 'before');
  await phone.sync();

  expect(phone.queue).toMatchObject([{ entityId: photoId }]);
  expect(phone.hasPhotoFile(photoId)).toBe(true);
});

test('a job waits, and stays counted, while one of its three photos fails', async () => {
  const { company, phone, jobId } = await setUpMower();
  await startJob(phone, jobId);
  await phone.takePhoto(jobId, 'after');
  await phone.sync();
  phone.intercept = faults.onEndpoint('POST /photos', faults.respondWith(500));

  await completeJob(phone, jobId);
  await phone.sync();

  expect((await company.fetchJob(jobId)).status).toBe('in_progress');
  expect(phone.queue.map(item => item.entity)).toEqual(['photo', 'job']);
});

test('after a 503, the passing of time alone empties the queue', async () => {
  const { phone, jobId } = await setUpMower();
  phone.intercept = faults.onEndpoint('PUT /notes', faults.respondWith(503), 1);
  await phone.writes.addNote(jobId, 'Edged the drive');

  await phone.advanceTimers(4_999);
  expect(phone.queue).toHaveLength(1);
  await phone.advanceTimers(1);
  expect(phone.queue).toEqual([]);
});

test('a request and an upload that are never answered time out without using an attempt', async () => {
  const { phone, jobId } = await setUpMower();
  phone.timeouts = { requestMs: 100, transferMs: 100 };
  phone.intercept = faults.hang;
  await phone.restart();

  await phone.writes.addNote(jobId, 'Edged the drive');
  await phone.takePhoto(jobId, 'before');
  await phone.sync();

  expect(phone.queue).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
});

test('the first successful poll after a loss of signal ends the backoff', async () => {
  const { phone, jobId } = await setUpMower();
  phone.goOffline();
  await phone.writes.addNote(jobId, 'Edged the drive');
  for (let count = 0; count < 7; count++) {
    await phone.advanceTimers(300_000);
  }

  phone.intercept = faults.deliver;
  await phone.advanceTimers(POLL_INTERVAL_MS);

  expect(phone.queue).toEqual([]);
});

test("a proxy's 413 page is reported as a request that is too large", async () => {
  const { phone, jobId } = await setUpMower();
  phone.intercept = faults.onEndpoint('POST /photos', faults.respondWithHtml(413));

  await phone.takePhoto(jobId, 'before');
  await phone.sync();

  expect(phone.queue).toMatchObject([{ lastError: 'request_too_large' }]);
});

test('a photo that cannot be read is shown as refused', async () => {
  const { phone, jobId } = await setUpMower();
  phone.device.services.files.getSize = () => Promise.reject(new Error('EIO'));

  await phone.takePhoto(jobId, 'before');
  await phone.sync();

  expect(phone.queue).toMatchObject([{ lastError: 'unknown' }]);
});

describe('the limit of 10 attempts', () => {
  async function setUpRefusedNote(status: number, attemptCount: number) {
    const { phone, jobId } = await setUpMower();
    phone.intercept = faults.onEndpoint('PUT /notes', faults.respondWith(status));
    await phone.writes.addNote(jobId, 'Edged the drive');
    for (let count = 1; count < attemptCount; count++) {
      await phone.advanceTimers(300_000);
    }
    await phone.waitUntilIdle();
    return phone;
  }

  test('is not reached by 9 refusals', async () => {
    const phone = await setUpRefusedNote(422, 9);
    expect(phone.queue.map(hasFailed)).toEqual([false]);
  });

  test('stops the sending after 10 refusals', async () => {
    const phone = await setUpRefusedNote(422, 11);
    expect(phone.queue.map(hasFailed)).toEqual([true]);
    expect(phone.requests.filter(request => request.startsWith('PUT /notes'))).toHaveLength(10);
  });

  test('does not count an unavailable server', async () => {
    const phone = await setUpRefusedNote(503, 11);
    expect(phone.queue).toMatchObject([{ attempts: 0 }]);
  });

  test('is lifted by Retry', async () => {
    const phone = await setUpRefusedNote(422, 10);
    phone.intercept = faults.deliver;

    await phone.engine.retry(phone.queue[0]);
    await phone.waitUntilIdle();

    expect(phone.queue).toEqual([]);
  });

  test('is lifted by the "Sync now" button', async () => {
    const phone = await setUpRefusedNote(500, 10);
    phone.intercept = faults.deliver;

    await phone.engine.retryAll();

    expect(phone.queue).toEqual([]);
  });
});

test('a refused item does not block unrelated work', async () => {
  const { company, phone, jobId } = await setUpMower();
  phone.intercept = faults.onEndpoint('PUT /notes', faults.respondWith(422));

  await phone.writes.addNote(jobId, 'Edged the drive');
  await mowYard(phone, jobId);
  await phone.sync();

  expect((await company.fetchJob(jobId)).status).toBe('completed');
});

test('a refused Start is replaced by its completion, which carries the start', async () => {
  const { company, phone, jobId } = await setUpMower();
  await startJob(phone, company.jobIds[1]);
  await startJob(phone, jobId);
  await phone.sync();
  expect(phone.queue).toMatchObject([{ lastError: 'job_already_in_progress' }]);

  await completeJob(phone, jobId);
  await phone.sync();

  expect(await company.fetchJob(jobId)).toMatchObject({
    status: 'completed',
    startLat: POSITION.lat,
  });
});

describe('the queue is sent', () => {
  async function queueNoteOffline() {
    const { phone, jobId } = await setUpMower();
    phone.goOffline();
    await phone.writes.addNote(jobId, 'Edged the drive');
    await phone.waitUntilIdle();
    phone.intercept = faults.deliver;
    return phone;
  }

  test.each([
    ['on reconnect', { isAirplaneMode: false }],
    ['on return to the foreground', { isAppActive: true }],
  ])('%s', async (_name, change) => {
    const phone = await queueNoteOffline();
    phone.device.settings.update(change);
    await phone.waitUntilIdle();
    expect(phone.queue).toEqual([]);
  });

  test('at launch', async () => {
    const phone = await queueNoteOffline();
    await phone.restart();
    await phone.waitUntilIdle();
    expect(phone.queue).toEqual([]);
  });
});

test('the app does not poll in the background', async () => {
  const { phone } = await setUpMower();
  const requestCount = phone.requests.length;

  phone.device.settings.update({ isAppActive: false });
  await phone.advanceTimers(POLL_INTERVAL_MS);

  expect(phone.requests).toHaveLength(requestCount);
});
