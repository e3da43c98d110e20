import { use } from 'react';
import { TextInput } from 'react-native';

import { useServices } from '../../runtime';
import { FONT_FAMILIES, makeStyles, useTheme } from '../../theme';
import { IsInSheetContext } from '../sheets/ModalSheet';

/** A themed text input without a frame, which also works inside a sheet. */
export function BareInput({ style, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={theme.colorTextSecondary}
      selectionColor={theme.tones.primary.graphic}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES[400],
    fontSize: 16,
    color: theme.colorText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
