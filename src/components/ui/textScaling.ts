import type { TextProps } from 'react-native';

export interface FontMetrics {
  size: number;
  lineHeight: number;
}

/** Returns the props that let text follow the system text size up to `maxFontSize`. */
export function getCapProps(font: FontMetrics, maxFontSize: number): TextProps {
  return { maxFontSizeMultiplier: Math.max(1, maxFontSize / font.size) };
}

/** Returns the props that shrink `text` until it fits on one line of its parent. */
export function getFitProps(_font: FontMetrics, _text: string): TextProps {
  return { adjustsFontSizeToFit: true, numberOfLines: 1 };
}
