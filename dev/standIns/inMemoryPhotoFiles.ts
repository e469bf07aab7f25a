import type { PhotoFiles, UploadFile } from '@/services/photoFiles/photoFiles';

import { FailureInjector } from './failureInjector';

export class InMemoryPhotoFiles implements PhotoFiles {
  /** Source URIs by photo ID. Deleting an entry simulates a lost file. */
  readonly photoUris = new Map<string, string>();
  readonly failures = new FailureInjector<keyof PhotoFiles>();

  async savePhoto(photoId: string, sourceUri: string): Promise<void> {
    this.failures.throwIfFailing('savePhoto');
    this.photoUris.set(photoId, sourceUri);
  }

  async getPhotoUri(photoId: string): Promise<string | null> {
    this.failures.throwIfFailing('getPhotoUri');
    return this.photoUris.get(photoId) ?? null;
  }

  async getUploadFile(photoId: string): Promise<UploadFile | null> {
    this.failures.throwIfFailing('getUploadFile');
    const uri = this.photoUris.get(photoId);
    return uri ? { uri, name: `${photoId}.jpg`, type: 'image/jpeg' } : null;
  }

  async deletePhoto(photoId: string): Promise<void> {
    this.failures.throwIfFailing('deletePhoto');
    this.photoUris.delete(photoId);
  }
}
