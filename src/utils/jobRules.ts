import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { Photo, PhotoKind } from '@typings/api';

const MAX_JOB_TEXT_LENGTH = 1000;
const MAX_PHOTO_COUNT = 10;

const REQUIRED_PHOTO_KINDS = ['before', 'after'] as const;

export type RequiredPhotoKind = (typeof REQUIRED_PHOTO_KINDS)[number];
type ProofStep = 'start' | 'complete';

type Photos = readonly Pick<Photo, 'kind'>[];

function listMissingKinds(photos: Photos): RequiredPhotoKind[] {
  return REQUIRED_PHOTO_KINDS.filter(kind => !photos.some(photo => photo.kind === kind));
}

/** One slot stays reserved for each required kind that is still missing. */
export function canAddPhoto(photos: Photos, kind: PhotoKind): boolean {
  const photosAfterAdding = [...photos, { kind }];
  return photosAfterAdding.length + listMissingKinds(photosAfterAdding).length <= MAX_PHOTO_COUNT;
}

/** Returns the first photo kind that `step` requires and `photos` lacks. */
export function findMissingPhotoKind(
  photos: Photos,
  step: ProofStep,
): RequiredPhotoKind | undefined {
  return listMissingKinds(photos).find(kind => step === 'complete' || kind === 'before');
}

/** The rules shared by notes, issue details and skip reasons. */
export function createJobTextSchema(t: TFunction): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(MAX_JOB_TEXT_LENGTH, t('job.textTooLong', { max: MAX_JOB_TEXT_LENGTH })),
  );
}
