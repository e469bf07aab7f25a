import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/api/schema';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { useRemotePhotoSources } from '@/hooks/useRemotePhotoSources';

interface PhotoSelection {
  photos: Photo[];
  index: number;
  caption: string;
}

export type PhotoOpenHandler = (selection: PhotoSelection) => void;

/** The screen holds the open photo, because a list recycles its rows. */
export function usePhotoViewer(): {
  openPhoto: PhotoOpenHandler;
  photoViewer: ReactElement | null;
} {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PhotoSelection | null>(null);
  const sources = useRemotePhotoSources(selection?.photos ?? [], 'full');
  return {
    openPhoto: setSelection,
    photoViewer: selection && (
      <PhotoViewer
        sources={sources}
        initialIndex={selection.index}
        caption={selection.caption}
        unavailableMessage={t(
          selection.photos.every(({ uploaded }) => uploaded)
            ? 'common.loading'
            : 'errors.photo_not_uploaded',
        )}
        onClose={() => setSelection(null)}
      />
    ),
  };
}
