import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///compressed.jpg' });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1200, []],
  [480, 640, []],
])('a photo of %i x %i pixels gets the resize calls %j', async (width, height, expectedCalls) => {
  const { resize } = mockSourceImage(width, height);
  await compressPhoto('file:///source.jpg');

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('saves a JPEG at 80% quality', async () => {
  const { saveAsync } = mockSourceImage(4032, 3024);

  expect(await compressPhoto('file:///source.jpg')).toBe('file:///compressed.jpg');
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});
