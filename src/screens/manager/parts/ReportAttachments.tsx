import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DefectReport } from '@/api/schema';
import { PhotoRow, PhotoThumbnail } from '@/components/shared/PhotoThumbnail';
import { Caption } from '@/components/ui';
import { useRemotePhotoSources } from '@/hooks/useRemotePhotoSources';

import type { PhotoOpenHandler } from './usePhotoViewer';

interface ReportAttachmentsProps {
  report: Pick<DefectReport, 'notes' | 'photos'>;
  thumbnailSize?: number;
  onOpenPhoto: PhotoOpenHandler;
}

/** A driver's notes and photos of one defect. */
export function ReportAttachments({
  report: { notes, photos },
  thumbnailSize = 76,
  onOpenPhoto,
}: ReportAttachmentsProps): ReactElement {
  const { t } = useTranslation();
  const sources = useRemotePhotoSources(photos, 'thumbnail');
  const pendingCount = photos.filter(({ uploaded }) => !uploaded).length;
  const caption = notes.map((note) => t('fleet.quotedNote', { note })).join('\n');
  return (
    <>
      {!!caption && <Caption>{caption}</Caption>}
      {photos.length > 0 && (
        <PhotoRow>
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={index}
              source={sources[index] ?? null}
              size={thumbnailSize}
              placeholderIcon={photo.uploaded ? undefined : CloudUpload}
              accessibilityLabel={t('common.photoPosition', {
                number: index + 1,
                total: photos.length,
              })}
              onPress={() => onOpenPhoto({ photos, index, caption })}
            />
          ))}
        </PhotoRow>
      )}
      {pendingCount > 0 && <Caption>{t('fleet.pendingPhotos', { count: pendingCount })}</Caption>}
    </>
  );
}
