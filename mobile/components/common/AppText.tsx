import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fontFamilies, type ColorToken } from '@/theme/tokens';

const VARIANT_STYLES = {
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 23 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 25 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 25, lineHeight: 34 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 60, lineHeight: 84 },
} satisfies Record<string, TextStyle>;

type TextVariant = keyof typeof VARIANT_STYLES;

/** Text follows the system font size up to 200 % (WCAG 1.4.4). */
export const MAX_FONT_SCALE = 2;

/** Large variants scale less, as they do in the system's own type scale. */
const LARGE_VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = { heading: 1.6, title: 1.4, figure: 1.1 };

/** The line height of Rubik as a multiple of its font size. */
const NATURAL_LINE_HEIGHT = 1.185;

/** Replaces the line height of `variant` with margins of the same total height. */
function createFittingStyle(variant: TextVariant): TextStyle {
  const { fontFamily, fontSize, lineHeight } = VARIANT_STYLES[variant];
  return { fontFamily, fontSize, marginVertical: Math.round((lineHeight - fontSize * NATURAL_LINE_HEIGHT) / 2) };
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  centered = false,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  // React Native mirrors `left` in a right-to-left layout. The default, `auto`, follows the system language on iOS.
  const alignmentClassName = centered ? 'text-center' : 'text-left';
  // With a fixed line height, a rounding error in the layout makes iOS shrink the text to 4 points.
  const variantStyle = textProps.adjustsFontSizeToFit ? createFittingStyle(variant) : VARIANT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={`${alignmentClassName} ${className}`}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
