import { selectItemsToSend } from '@services/sync/rules/sendOrder';
import type { SyncItem } from '@services/sync/types';

import { createJobWrite, createPhotoWrite, createQueue } from './queueFixtures';

function selectIds(queue: SyncItem[], { sending = [] as string[], delayed = [] as string[] } = {}) {
  const state = { sendingIds: new Set(sending), delayedIds: new Set(delayed) };
  return selectItemsToSend(queue, state).map(item => item.id);
}

const photos = Object.fromEntries(['a', 'b', 'c', 'd'].map(id => [id, createPhotoWrite(id)]));
const skips = { first: createJobWrite('skipped', '1'), second: createJobWrite('skipped', '2') };

test('three photos go at once', () => {
  expect(selectIds(createQueue(photos))).toEqual(['a', 'b', 'c']);
});

test('photos in flight count toward the three', () => {
  expect(selectIds(createQueue(photos), { sending: ['c', 'd'] })).toEqual(['a']);
});

test('other items go one at a time', () => {
  expect(selectIds(createQueue(skips))).toEqual(['first']);
});

test("a job write goes while another job's photo uploads", () => {
  const queue = createQueue({ photo: photos.a, skip: skips.first });
  expect(selectIds(queue, { sending: ['photo'] })).toEqual(['skip']);
});

test('the next Start does not overtake a completion that waits for its photo', () => {
  const queue = createQueue({
    photo: photos.a,
    completion: createJobWrite('completed'),
    nextStart: createJobWrite('in_progress', 'next'),
  });
  expect(selectIds(queue, { sending: ['photo'] })).toEqual([]);
});

test('later items wait for one that is delayed by the connection', () => {
  expect(selectIds(createQueue(skips), { delayed: ['first'] })).toEqual([]);
});

test('later items overtake a refused one during its backoff', () => {
  expect(selectIds(createQueue(skips, ['first']), { delayed: ['first'] })).toEqual(['second']);
});

test('a refused photo blocks only its own job', () => {
  const writes = { photo: photos.a, start: createJobWrite('in_progress'), skip: skips.first };
  expect(selectIds(createQueue(writes, ['photo']), { delayed: ['photo'] })).toEqual(['skip']);
});
