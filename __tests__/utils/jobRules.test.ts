import { canAddPhoto, findMissingPhotoKind } from '@utils/jobRules';

function createPhotos(counts) {
  return Object.entries(counts).flatMap(([kind, count]) => Array(count).fill({ kind }));
}

describe('canAddPhoto', () => {
  it('accepts the tenth photo', () => {
    expect(canAddPhoto(createPhotos({ before: 1, after: 8 }), 'issue')).toBe(true);
  });

  it('refuses an eleventh photo', () => {
    expect(canAddPhoto(createPhotos({ before: 1, after: 9 }), 'after')).toBe(false);
  });

  it('reserves the last slot for a missing after photo', () => {
    expect(canAddPhoto(createPhotos({ before: 9 }), 'before')).toBe(false);
  });

  it('gives the reserved slot to the after photo', () => {
    expect(canAddPhoto(createPhotos({ before: 9 }), 'after')).toBe(true);
  });

  it('reserves two slots while both required kinds are missing', () => {
    expect(canAddPhoto(createPhotos({ issue: 8 }), 'issue')).toBe(false);
  });
});

describe('findMissingPhotoKind', () => {
  it.each([
    ['start', {}, 'before'],
    ['start', { issue: 1 }, 'before'],
    ['start', { before: 1 }, undefined],
    ['complete', { before: 1 }, 'after'],
    ['complete', { after: 1 }, 'before'],
    ['complete', { before: 1, after: 1 }, undefined],
  ])('for %s with %j returns %s', (step, counts, expected) => {
    expect(findMissingPhotoKind(createPhotos(counts), step)).toBe(expected);
  });
});
