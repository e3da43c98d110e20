import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook that gives the styles of `createStyles(theme)`, built once per theme. */
export function makeStyles(createStyles) {
  const stylesByScheme = new Map();
  function getStyles(theme) {
    if (!stylesByScheme.has(theme.dark))
      stylesByScheme.set(theme.dark, StyleSheet.create(createStyles(theme)));
    return stylesByScheme.get(theme.dark);
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
