import { buildAnswerDetail, buildDefect } from '@/testing/fleetFixtures';

import { loadReportPhotos } from './reportPhotos';

/** Sixty defects with five photos each. The last one locks the truck out. */
const answers = Array.from({ length: 60 }, (_, questionIndex) =>
  buildAnswerDetail({
    defect: buildDefect({ locksOut: questionIndex === 59 }),
    photos: [0, 1, 2, 3, 4].map((photoIndex) => ({
      id: `${questionIndex}/${photoIndex}`,
      note: null,
      uploaded: true,
    })),
  }),
);

test('of 300 photos, it loads the first of each defect', async () => {
  const photos = await loadReportPhotos(answers, async (_id, size) => size);

  expect(new Set(photos.keys())).toEqual(new Set(answers.map((_, index) => `${index}/0`)));
});

test('ten photos are full-size, including that of the lock-out', async () => {
  const photos = await loadReportPhotos(answers, async (_id, size) => size);

  expect([...photos.values()].filter((size) => size === 'full')).toHaveLength(10);
  expect(photos.get('59/0')).toBe('full');
});

test('a photo of the maximum file size leaves room only for thumbnails', async () => {
  const photos = await loadReportPhotos(answers, async (_id, size) =>
    size === 'full' ? 'A'.repeat(7_000_000) : size,
  );

  expect([...photos.values()].filter((size) => size === 'thumbnail')).toHaveLength(59);
});

test('requests no photo that has not been uploaded', async () => {
  const downloadPhoto = jest.fn();
  const photos = [{ id: 'photo-1', note: null, uploaded: false }];

  await loadReportPhotos([buildAnswerDetail({ photos })], downloadPhoto);

  expect(downloadPhoto).not.toHaveBeenCalled();
});
