import { StyleSheet } from 'react-native';
import { type ThemeName, useThemeName } from '@/contexts/SettingsContext';

const LIGHT_COLORS = {
  background: '#F3F2EE',
  surface: '#FFFFFF',
  pressed: '#E6E4DE',
  divider: '#DAD8D1',
  outline: '#85898D',
  text: '#1B1E21',
  textMuted: '#565C62',
  accent: '#F26B21',
  onAccent: '#16181A',
  accentText: '#B0430A',
  steel: '#C9CED3',
  readout: '#24282C',
  onReadout: '#FFFFFF',
  onReadoutMuted: '#B9BFC5',
  warning: '#7A5200',
  warningSurface: '#FFF0C7',
  error: '#B3261E',
  errorSurface: '#FCE8E6',
  success: '#1D6B3A',
  successSurface: '#E2F3E7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const COLORS: Record<ThemeName, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#15171A',
    surface: '#1F2226',
    pressed: '#2E3237',
    divider: '#34383E',
    outline: '#767C84',
    text: '#F1F0EC',
    textMuted: '#A9AFB6',
    accent: '#F4772E',
    onAccent: '#16181A',
    accentText: '#FF9552',
    steel: '#515860',
    readout: '#0B0C0E',
    onReadout: '#FFFFFF',
    onReadoutMuted: '#A9AFB6',
    warning: '#FFCB52',
    warningSurface: '#382C0C',
    error: '#FF9088',
    errorSurface: '#421C1A',
    success: '#7BD69B',
    successSurface: '#14321F',
  },
};

export type Tone = 'neutral' | 'warning' | 'error' | 'success';

export const TONE_COLORS: Record<Tone, { ink: ColorName; ground: ColorName }> = {
  neutral: { ink: 'textMuted', ground: 'pressed' },
  warning: { ink: 'warning', ground: 'warningSurface' },
  error: { ink: 'error', ground: 'errorSurface' },
  success: { ink: 'success', ground: 'successSurface' },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 4;
export const TOUCH_TARGET = 48;
export const LAYOUT = { contentWidth: 720, wideContentWidth: 1120, wideBreakpoint: 840, dialogWidth: 440 };

/** One family per weight: Android falls back to the system font when a custom one is made bold. */
export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
};

export function useColors(): Colors {
  return COLORS[useThemeName()];
}

/** Returns a hook that gives the styles for the current theme. Each theme's styles are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = { light: StyleSheet.create(build(COLORS.light)), dark: StyleSheet.create(build(COLORS.dark)) };
  return function useStyles(): Styles {
    return stylesByTheme[useThemeName()];
  };
}
