import { useWindowDimensions } from 'react-native';

// iOS's accessibility sizes and Android's largest ones start about here.
const MIN_LARGE_FONT_SCALE = 1.5;

/** Whether text is so large that it needs a row's whole width. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
