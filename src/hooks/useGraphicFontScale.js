import { useWindowDimensions } from 'react-native';

/** Icons and the labels of a drawing grow less than running text, so that the drawing keeps its room. */
export const MAX_GRAPHIC_FONT_SCALE = 1.5;

export function useGraphicFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_GRAPHIC_FONT_SCALE);
}
