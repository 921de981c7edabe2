import { selectComparedPhotos } from '@utils/comparedPhotos';

const buildPhoto = (kind, minute) => ({
  id: `${kind}${minute}`,
  kind,
  takenAt: `2027-06-08T14:0${minute}:00Z`,
});

it('selects the first before photo and the last after photo', () => {
  const photos = [
    buildPhoto('after', 4),
    buildPhoto('before', 2),
    buildPhoto('after', 3),
    buildPhoto('before', 1),
  ];

  expect(selectComparedPhotos(photos)).toMatchObject({
    before: { id: 'before1' },
    after: { id: 'after4' },
  });
});

it('never selects an issue photo', () => {
  expect(selectComparedPhotos([buildPhoto('issue', 1)])).toEqual({
    before: undefined,
    after: undefined,
  });
});
