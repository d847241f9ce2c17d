import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { fonts } from './fonts';
import type { Color } from './palette';
import { useTheme } from './theme';

const face = (fontFamily: keyof typeof fonts, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

/** A phone cuts off what rises above the first line, and Eczar's Hindi vowel signs need one this tall. */
const eczar = (fontSize: number, lineInBrowser: number) =>
  face('Eczar_600SemiBold', fontSize, Platform.OS === 'web' ? lineInBrowser : Math.ceil(fontSize * 1.72));

export const typeScale = {
  display: eczar(30, 42),
  title: eczar(23, 34),
  heading: eczar(18, 28),
  body: face('Mukta_400Regular', 17, 26),
  strong: face('Mukta_600SemiBold', 17, 26),
  small: face('Mukta_400Regular', 15, 22),
  label: face('Mukta_600SemiBold', 14, 21),
};

/** Titles that never scroll away grow less with the phone's text size, to leave room for the content. */
export const MOST_FIXED_TEXT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Color;
  align?: TextStyle['textAlign'];
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', align, heading, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      // Shrinking lets text wrap inside a row where it would otherwise run off the screen.
      style={[
        typeScale[variant],
        { color: colors[tone], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
