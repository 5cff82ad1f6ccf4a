import type { FontMetrics } from './textScaling';

// react-native-web implements neither `maxFontSizeMultiplier` nor `adjustsFontSizeToFit`.

const ROOT_FONT_SIZE = 16;
/** An upper estimate of the width of one character of Inter, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.66;

function limitFontSize({ size, lineHeight }: FontMetrics, limit: string) {
  const fontSize = `min(${size / ROOT_FONT_SIZE}rem, ${limit})`;
  return { style: { fontSize, lineHeight: `${lineHeight / size}em` } };
}

export function getCapProps(font: FontMetrics, maxFontSize: number) {
  return limitFontSize(font, `${Math.max(font.size, maxFontSize)}px`);
}

export function getFitProps(font: FontMetrics, text: string) {
  return limitFontSize(font, `${100 / ((text.length + 0.5) * CHARACTER_WIDTH)}cqw`);
}
