import { makeStyles, radius, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { BareInput } from './BareInput';

/** `search` comes from `useSearch`. */
export function SearchField({ search, placeholder, style, ...inputProps }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row gap={10} style={[styles.pill, style]}>
      <Icon name="search-outline" size={20} color={theme.colorTextSecondary} />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={search.text}
        onChangeText={search.changeText}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {search.text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear text"
          style={styles.clearButton}
          onPress={search.clear}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  pill: {
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurface,
  },
  clearButton: { marginVertical: -1, marginRight: -16 },
}));
