import { File, Paths } from 'expo-file-system';

import { compressPhoto } from './compressPhoto';
import type { PhotoFiles } from './photoFiles';

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

export const devicePhotoFiles: PhotoFiles = {
  async savePhoto(photoId, sourceUri) {
    const compressedFile = new File(await compressPhoto(sourceUri));
    const file = getPhotoFile(photoId);
    file.parentDirectory.create({ idempotent: true });
    await compressedFile.move(file, { overwrite: true });
  },

  async getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },

  async getUploadFile(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
