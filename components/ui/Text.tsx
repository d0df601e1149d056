import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, FONTS, useColors } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.semiBold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
});

export type TextProps = NativeTextProps & { variant?: keyof typeof variants; color?: ColorName };

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return <NativeText {...props} style={[variants[variant], { color: colors[color] }, style]} />;
}

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; isFilled?: boolean };

/** Decorative: the control or text beside it carries the name. */
export function Icon({ icon: Glyph, color = 'text', size = 22, isFilled }: IconProps): ReactElement {
  const ink = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={ink}
      fill={isFilled ? ink : 'none'}
      strokeWidth={1.9}
      style={{ flexShrink: 0 }}
    />
  );
}
