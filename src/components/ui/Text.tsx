import { cva, type VariantProps } from 'class-variance-authority';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  View,
} from 'react-native';

import { FONT_SIZES } from '@/theme/tokens';

import { getCapProps, getFitProps } from './textScaling';

const getTextClasses = cva('', {
  variants: {
    size: {
      display: 'text-display',
      figure: 'text-figure',
      title: 'text-title',
      heading: 'text-heading',
      body: 'text-body',
      small: 'text-small',
      caption: 'text-caption',
      overline: 'text-overline uppercase tracking-[1px]',
    },
    weight: {
      regular: 'font-regular',
      semibold: 'font-semibold',
      bold: 'font-bold',
      extrabold: 'font-extrabold',
    },
    color: {
      primary: 'text-primary',
      secondary: 'text-secondary',
      positive: 'text-positive',
      warning: 'text-warning',
      danger: 'text-danger',
      info: 'text-info',
      'on-accent': 'text-on-accent',
    },
  },
  defaultVariants: { color: 'primary' },
});

type TextSize = keyof typeof FONT_SIZES;
type TextVariants = VariantProps<typeof getTextClasses>;
export type TextColor = NonNullable<TextVariants['color']>;

interface TextProps extends NativeTextProps, Omit<TextVariants, 'size'> {
  size?: TextSize;
  isTabular?: boolean;
}

const DEFAULT_WEIGHTS: Record<TextSize, TextVariants['weight']> = {
  display: 'extrabold',
  figure: 'extrabold',
  title: 'bold',
  heading: 'bold',
  body: 'regular',
  small: 'regular',
  caption: 'regular',
  overline: 'semibold',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  size = 'body',
  weight,
  color,
  isTabular,
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      className={getTextClasses({
        size,
        weight: weight ?? DEFAULT_WEIGHTS[size],
        color,
        className,
      })}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}

/** Text in a box of fixed size. It follows the system text size up to `maxFontSize`. */
export function CappedText({
  size = 'body',
  maxFontSize,
  style,
  ...props
}: TextProps & { maxFontSize: number }) {
  const capProps = getCapProps(FONT_SIZES[size], maxFontSize);
  return <Text size={size} {...capProps} style={[capProps.style, style]} {...props} />;
}

/** One line of text that shrinks to the width of its parent. */
export function FittedText({
  size = 'body',
  ...props
}: Omit<TextProps, 'style'> & { children: string }) {
  return (
    <View className="self-stretch web:[container-type:inline-size]">
      <Text size={size} {...getFitProps(FONT_SIZES[size], props.children)} {...props} />
    </View>
  );
}
