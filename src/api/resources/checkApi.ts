import type { UploadFile } from '@/services/photoFiles/photoFiles';

import type { AuthorizedUrl, HttpClient } from '../httpClient';
import type {
  HistoryPage,
  paths,
  PhotoReceipt,
  PhotoSize,
  SessionDetail,
  SessionReceipt,
  SessionUpload,
} from '../schema';

/** On weak Wi-Fi a photo needs longer than the default timeout, and would never arrive. */
const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

export type HistoryQuery = NonNullable<paths['/history']['get']['parameters']['query']>;

type HistoryExportQuery = NonNullable<paths['/history/export']['get']['parameters']['query']>;

export interface CheckApi {
  uploadSession(upload: SessionUpload): Promise<SessionReceipt>;
  uploadPhoto(sessionId: string, photoId: string, file: UploadFile): Promise<PhotoReceipt>;
  listHistory(query: HistoryQuery): Promise<HistoryPage>;
  getHistoryExportUrl(query: HistoryExportQuery): Promise<AuthorizedUrl>;
  getSession(sessionId: string): Promise<SessionDetail>;
  getPhotoUrl(photoId: string, size: PhotoSize): Promise<AuthorizedUrl>;
}

export function createCheckApi(http: HttpClient): CheckApi {
  return {
    uploadSession: (data) => http.sendRequest({ method: 'POST', url: '/sessions', data }),
    uploadPhoto(sessionId, photoId, file) {
      const data = new FormData();
      data.append('photoId', photoId);
      // The DOM types do not know React Native's file part.
      data.append('file', file as Blob);
      return http.sendRequest({
        method: 'POST',
        url: `/sessions/${sessionId}/photos`,
        data,
        // Without it axios labels a POST as URL-encoded, which Android refuses for a form.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: PHOTO_UPLOAD_TIMEOUT_MS,
      });
    },
    listHistory: (params) => http.sendRequest({ url: '/history', params }),
    getHistoryExportUrl: (params) => http.getAuthorizedUrl('/history/export', params),
    getSession: (id) => http.sendRequest({ url: `/sessions/${id}` }),
    getPhotoUrl: (id, size) => http.getAuthorizedUrl(`/photos/${id}`, { size }),
  };
}
