import { Paths } from 'expo-file-system';

import { devicePhotoFiles } from './devicePhotoFiles';

let mockFileUris: string[] = [];

jest.mock('./compressPhoto', () => ({ compressPhoto: async () => 'file:///cache/compressed.jpg' }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///old-container' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      exists: mockFileUris.includes(uri),
      parentDirectory: { create: () => undefined },
      move: async (target: { uri: string }) => mockFileUris.push(target.uri),
    };
  }),
}));

test('finds a photo after an update has moved the app’s directory', async () => {
  await devicePhotoFiles.savePhoto('photo-1', 'file:///cache/capture.jpg');

  Object.assign(Paths, { document: 'file:///new-container' });
  mockFileUris = mockFileUris.map((uri) => uri.replace('old-container', 'new-container'));

  expect(await devicePhotoFiles.getUploadFile('photo-1')).toMatchObject({
    uri: 'file:///new-container/photos/photo-1.jpg',
  });
});
