import type { AnswerDetail, PhotoSize } from '@/api/schema';

// A check can have 300 photos, and the print engine holds all of a document's images in memory.
/** Enough for one photo of each question of the longest checklist. */
const MAXIMUM_REPORT_PHOTO_COUNT = 60;
/** A decoded full-size photo takes about 8 MB, and a thumbnail 0.3 MB. */
const MAXIMUM_FULL_SIZE_COUNT = 10;
/** Once the data URIs exceed this many characters, the remaining photos are thumbnails. */
const FULL_SIZE_LENGTH_LIMIT = 6_000_000;

/** Data URIs by photo ID. */
export type ReportPhotos = ReadonlyMap<string, string>;

/** Downloads one photo at a time, and rejects if any download fails. */
export async function loadReportPhotos(
  answers: readonly AnswerDetail[],
  downloadPhoto: (photoId: string, size: PhotoSize) => Promise<string>,
): Promise<ReportPhotos> {
  const dataUris = new Map<string, string>();
  let totalLength = 0;
  for (const photoId of listPhotoIdsByPriority(answers).slice(0, MAXIMUM_REPORT_PHOTO_COUNT)) {
    const isFullSize =
      dataUris.size < MAXIMUM_FULL_SIZE_COUNT && totalLength < FULL_SIZE_LENGTH_LIMIT;
    const dataUri = await downloadPhoto(photoId, isFullSize ? 'full' : 'thumbnail');
    dataUris.set(photoId, dataUri);
    totalLength += dataUri.length;
  }
  return dataUris;
}

/** Every defect's first photo precedes any second photo. Among equals, a lock-out comes first. */
function listPhotoIdsByPriority(answers: readonly AnswerDetail[]): string[] {
  return answers
    .flatMap(({ photos, defect }) =>
      photos
        .filter(({ uploaded }) => uploaded)
        .map(({ id }, index) => ({ id, index, severity: defect?.locksOut ? 1 : 0 })),
    )
    .sort((left, right) => left.index - right.index || right.severity - left.severity)
    .map(({ id }) => id);
}
