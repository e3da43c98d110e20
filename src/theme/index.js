export { ThemeProvider, useTheme } from 'react-native-paper';
export { makeStyles } from './makeStyles';
export { pickTone } from './pickTone';
export {
  CARD_GAP,
  darkTheme,
  durations,
  lightTheme,
  radius,
  SCREEN_MARGIN,
  TOUCH_TARGET_SIZE,
} from './themes';
export { getNameVariant, FONT_ASSETS, FONT_FAMILIES, typography } from './typography';
