import { discardItem, retryWithoutPhoto } from '@services/sync/rules/discard';
import type { Write } from '@services/sync/types';

import {
  createIssueWrite,
  createJobWrite,
  createPhotoWrite,
  createQueue,
  createRouteWrite,
} from './queueFixtures';

function getPayloadAfterDiscard(discarded: Write, dependent: Write) {
  const queue = createQueue({ discarded, dependent });
  return discardItem(queue, queue[0])[0].payload;
}

test('a job is reported as missing a discarded before photo', () => {
  const payload = getPayloadAfterDiscard(createPhotoWrite('p'), createJobWrite('completed'));
  expect(payload).toMatchObject({ isPhotoMissing: true });
});

test('a job is not reported as missing a discarded issue photo', () => {
  const photo = createPhotoWrite('p', 'job', 'issue');
  const payload = getPayloadAfterDiscard(photo, createJobWrite('completed'));
  expect(payload).toMatchObject({ isPhotoMissing: false });
});

test('an issue is sent without its discarded photo', () => {
  const photo = createPhotoWrite('p', 'job', 'issue');
  expect(getPayloadAfterDiscard(photo, createIssueWrite('p'))).toMatchObject({ photoId: null });
});

test('jobs stay on their route when the destination of their move is discarded', () => {
  const source = createRouteWrite('from', [], ['moved', 'removed']);
  const payload = getPayloadAfterDiscard(createRouteWrite('to', ['moved']), source);
  expect(payload).toMatchObject({ removedYardIds: ['removed'] });
});

test('a job that was refused for lack of a photo can be retried without it', () => {
  const queue = createQueue({ completion: createJobWrite('completed') }, ['completion']);
  expect(retryWithoutPhoto(queue, 'completion')).toMatchObject([
    { attempts: 0, payload: { isPhotoMissing: true } },
  ]);
});
