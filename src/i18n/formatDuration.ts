import type { TFunction } from 'i18next';

export function formatDuration(durationSeconds: number | null, t: TFunction): string {
  if (durationSeconds === null) return t('fleet.check.unknownDuration');
  const minutes = Math.floor(durationSeconds / 60);
  const seconds = durationSeconds % 60;
  return minutes > 0
    ? t('fleet.check.minutesAndSeconds', { minutes, seconds })
    : t('fleet.check.seconds', { seconds });
}
