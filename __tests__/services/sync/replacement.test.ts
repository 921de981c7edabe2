import fc from 'fast-check';

import { replaceRefusedItems } from '@services/sync/rules/replacement';
import { selectItemsToSend } from '@services/sync/rules/sendOrder';
import type { SyncItem } from '@services/sync/types';

import { createJobWrite, createQueue, createRouteWrite } from './queueFixtures';

/** The ids in the order that a server which accepts everything would receive them. */
function listSendOrder(queue: SyncItem[]): string[] {
  const [next] = selectItemsToSend(queue, { sendingIds: new Set(), delayedIds: new Set() });
  return next ? [next.id, ...listSendOrder(queue.filter(item => item !== next))] : [];
}

const jobWrites = { start: createJobWrite('in_progress'), completion: createJobWrite('completed') };

test('a newer write of a job replaces a refused one', () => {
  const queue = replaceRefusedItems(createQueue(jobWrites, ['start']));
  expect(queue).toMatchObject([{ id: 'completion' }]);
});

test('a write that only waits is not replaced', () => {
  expect(replaceRefusedItems(createQueue(jobWrites))).toHaveLength(2);
});

test("a route's replacement keeps the refused additions and removals", () => {
  const writes = {
    old: createRouteWrite('r', ['a'], ['b']),
    new: createRouteWrite('r', [], ['c']),
  };
  const [{ payload }] = replaceRefusedItems(createQueue(writes, ['old']));
  expect(payload).toMatchObject({ yardIds: ['a'], removedYardIds: ['c', 'b'] });
});

test("a route's replacement can revert the refused changes", () => {
  const writes = {
    old: createRouteWrite('r', ['a'], ['b']),
    new: createRouteWrite('r', ['b'], ['a']),
  };
  const [{ payload }] = replaceRefusedItems(createQueue(writes, ['old']));
  expect(payload).toMatchObject({ yardIds: ['b'], removedYardIds: ['a'] });
});

test("the source of a move waits for the replacement of its destination's write", () => {
  const writes = {
    destination: createRouteWrite('to', ['a']),
    source: createRouteWrite('from', [], ['a']),
    replacement: createRouteWrite('to', ['b', 'a']),
  };
  const queue = replaceRefusedItems(createQueue(writes, ['destination']));
  expect(listSendOrder(queue)).toEqual(['replacement', 'source']);
});

test('no combination of moves, undos and refusals leaves an item that can never be sent', () => {
  const yardIds = fc.subarray(['a', 'b', 'c']);
  const edit = fc.tuple(fc.constantFrom('r1', 'r2', 'r3'), yardIds, yardIds, fc.boolean());
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 8 }), edits => {
      const writes = edits.map(([routeId, listed, removed], index) => {
        const unlisted = removed.filter(yardId => !listed.includes(yardId));
        return [`item${index}`, createRouteWrite(routeId, listed, unlisted)] as const;
      });
      const refusedIds = writes.filter((_write, index) => edits[index][3]).map(([id]) => id);
      const queue = replaceRefusedItems(createQueue(Object.fromEntries(writes), refusedIds));
      expect(listSendOrder(queue)).toHaveLength(queue.length);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
