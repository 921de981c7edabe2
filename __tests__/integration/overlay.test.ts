import { listRoutes } from '@services/sync/rules/views';

import { type Company, createYardDraft, setUpAdmin, setUpMower } from './support/company';
import type { Phone } from './support/phone';

function listStops(phone: Phone, { today }: Company) {
  return listRoutes(phone.data, { from: today, to: today }).flatMap(route =>
    route.jobs.map(({ id, sequence, status, yard }) => ({ id, sequence, status, yard })),
  );
}

describe('a queued route edit is shown as the server later stores it', () => {
  const newYard = createYardDraft();

  test.each<[string, (ids: string[]) => [string[], string[]]]>([
    ['a reorder', ([a, b, c]) => [[c, a, b], []]],
    ['a removal', ([, b]) => [[], [b]]],
    ['a removal of a skipped job, which stays', ([a, b, c]) => [[b, c], [a]]],
    ['an addition that leaves the other stops unmentioned', () => [[newYard.id], []]],
  ])('%s', async (_name, getEdit) => {
    const { company, phone, jobId } = await setUpAdmin();
    const [yardIds, removedYardIds] = getEdit(company.yardIds);
    const route = { mowerId: company.mower.user.id, date: company.today, yardIds, removedYardIds };
    phone.goOffline();
    await phone.writes.skipJob(jobId, 'Rain');
    await phone.writes.saveRoutes([route], yardIds.includes(newYard.id) ? [newYard] : []);
    const queuedStops = listStops(phone, company);

    await phone.reconnect();

    expect(phone.queue).toEqual([]);
    expect(queuedStops).toEqual(listStops(phone, company));
  });
});

test("a queued yard edit shows on that yard's scheduled job", async () => {
  const { company, phone } = await setUpAdmin();
  phone.goOffline();
  await phone.writes.saveYard({ ...company.yards[0], gateCode: '4471' });
  expect(listStops(phone, company)[0].yard.gateCode).toBe('4471');
});

test('a queued photo is shown as pending until it is uploaded', async () => {
  const { phone, jobId } = await setUpMower();
  phone.goOffline();
  await phone.takePhoto(jobId, 'before');
  expect(phone.data.jobs[jobId].photos[0].uploadState).toBe('pending');

  await phone.reconnect();

  expect(phone.data.jobs[jobId].photos[0].uploadState).toBeUndefined();
});

test('a double tap queues one write', async () => {
  const { phone, jobId } = await setUpMower();
  phone.goOffline();
  await Promise.allSettled([1, 2].map(() => phone.writes.skipJob(jobId, 'Rain')));
  expect(phone.queue).toHaveLength(1);
});
