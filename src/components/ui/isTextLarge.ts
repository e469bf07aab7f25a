import { PixelRatio } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether the system text is so large that decorative icons must give their width to it. */
export function isTextLarge(): boolean {
  return PixelRatio.getFontScale() >= LARGE_FONT_SCALE;
}
