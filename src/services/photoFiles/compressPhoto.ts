import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

const MAXIMUM_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes a JPEG to the cache directory and resolves its URI. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const longSide = image.width >= image.height ? 'width' : 'height';
    // resize() would also upscale a smaller image.
    if (image[longSide] > MAXIMUM_SIDE_PIXELS) {
      const fullSizeImage = image;
      image = await context.resize({ [longSide]: MAXIMUM_SIDE_PIXELS }).renderAsync();
      fullSizeImage.release();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
