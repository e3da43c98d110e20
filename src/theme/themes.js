import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { typography } from './typography';

export const radius = { tile: 12, field: 16, card: 20, hero: 28, full: 999 };
export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const TOUCH_TARGET_SIZE = 48;
export const durations = { press: 100, slide: 250, progress: 400 };

/** A theme is Paper's, extended with the design tokens. */
function createTheme(paperTheme, navigationTheme, colors, elevation) {
  return {
    ...paperTheme,
    ...colors,
    /** The style that lifts a card off the background. */
    elevation,
    fonts: { ...paperTheme.fonts, ...typography },
    colors: {
      ...paperTheme.colors,
      primary: colors.colorPrimary,
      onPrimary: colors.colorOnPrimary,
      background: colors.colorBackground,
      surface: colors.colorSurface,
      onSurface: colors.colorText,
      surfaceVariant: colors.colorSurfaceMuted,
      outlineVariant: colors.colorBorder,
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background: colors.colorBackground, card: colors.colorSurface },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors, {
  boxShadow: '0 4px 14px rgba(16, 24, 40, 0.04)',
});

export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors, {
  borderWidth: 1,
  borderColor: darkColors.colorBorder,
});
