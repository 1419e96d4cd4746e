import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Sharp at the width of a phone screen, and small enough to embed in an export. */
const MAX_EDGE_PIXELS = 1080;
const JPEG_QUALITY = 0.75;

/**
 * Opens the system photo picker, which needs no permission, and downsizes the chosen image.
 * Resolves to null when cancelled.
 */
export async function pickJpegBase64(): Promise<string | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (result.canceled) return null;

  const [{ uri, width, height }] = result.assets;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error(`saveAsync returned no base64 data for uri ${uri}.`);
  return base64;
}
