/** A multipart file part: React Native streams a file by its URI, and a browser sends a Blob. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

/** Files are addressed by photo ID, because the app's directory changes on iOS updates. */
export interface PhotoFiles {
  /** Compresses the image at `sourceUri` and stores it durably. */
  savePhoto(photoId: string, sourceUri: string): Promise<void>;
  /** Resolves a URI to display, or null if the file is missing. */
  getPhotoUri(photoId: string): Promise<string | null>;
  /** Resolves null if the file is missing. */
  getUploadFile(photoId: string): Promise<UploadFile | null>;
  /** Succeeds if the file is already missing. */
  deletePhoto(photoId: string): Promise<void>;
}
