import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/shared/ConfirmDialog';
import { PhotoRow, PhotoThumbnail } from '@/components/shared/PhotoThumbnail';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { IconButton } from '@/components/ui';
import type { DefectPhoto } from '@/domain/checkSession';
import { useLocalPhotoSources } from '@/hooks/useLocalPhotoSources';

interface DefectPhotosProps {
  photos: readonly DefectPhoto[];
  caption: string;
  onDelete?: (photoId: string) => void;
  /** Follows the last thumbnail. */
  children?: ReactNode;
}

/** Thumbnails of the photos on this phone, each opening the viewer. */
export function DefectPhotos({
  photos,
  caption,
  onDelete,
  children,
}: DefectPhotosProps): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const sources = useLocalPhotoSources(photos);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  async function confirmDeletion(photo?: DefectPhoto): Promise<void> {
    setViewedIndex(null);
    const isConfirmed = await confirmAction({
      title: t('driver.photo.deleteTitle'),
      message: t('driver.photo.deleteMessage'),
      confirmLabel: t('driver.photo.delete'),
      isDestructive: true,
    });
    if (isConfirmed && photo) onDelete?.(photo.id);
  }

  return (
    <PhotoRow>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          source={sources[index] ?? null}
          accessibilityLabel={t('common.photoPosition', {
            number: index + 1,
            total: photos.length,
          })}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {children}
      {viewedIndex !== null && (
        <PhotoViewer
          sources={sources}
          initialIndex={viewedIndex}
          caption={caption}
          onClose={() => setViewedIndex(null)}
          renderAction={(index) =>
            onDelete && (
              <IconButton
                icon={Trash}
                variant="onGradient"
                label={t('driver.photo.delete')}
                onPress={() => void confirmDeletion(photos[index])}
              />
            )
          }
        />
      )}
    </PhotoRow>
  );
}
