import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

/** Longer lines are hard to read, so a single column stops growing here. */
export const COLUMN_MAX_WIDTH = 640;
export const TWO_COLUMN_MAX_WIDTH = 1040;
export const SCREEN_PADDING = 16;
/** From this width, each of two columns is at least as wide as a phone. */
const TWO_COLUMN_MIN_WIDTH = 900;
/** Below this width, in units of unscaled text, side-by-side text no longer fits. */
const STACKED_MAX_TEXT_WIDTH = 300;

export function useScreenLayout() {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const fontScale = useFontScale();
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH;
  const columnWidth = hasTwoColumns
    ? (Math.min(width, TWO_COLUMN_MAX_WIDTH) - 3 * SCREEN_PADDING) / 2
    : Math.min(width, COLUMN_MAX_WIDTH) - 2 * SCREEN_PADDING;
  return {
    width,
    fontScale,
    hasTwoColumns,
    columnWidth,
    isStacked: width / fontScale < STACKED_MAX_TEXT_WIDTH,
  };
}
