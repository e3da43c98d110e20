import { makeStyles, radius } from '../../theme';
import { AppText } from '../AppText';
import { Stack } from '../Stack';

/** The label above a field, and its `error` or `hint` below. */
export function FieldFrame({ label, isOptional, error, hint, style, children }) {
  const styles = useFieldStyles();
  return (
    <Stack gap={6} style={style}>
      {Boolean(label) && (
        <AppText variant="label" style={styles.text}>
          {label}
          {isOptional && (
            <AppText variant="label" weight={500} isSecondary>
              {' (optional)'}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          tone={error ? 'danger' : undefined}
          isSecondary
          style={styles.text}
        >
          {error || hint}
        </AppText>
      )}
    </Stack>
  );
}

export const useFieldStyles = makeStyles((theme) => ({
  text: { paddingHorizontal: 2 },
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: theme.colorBorderStrong,
    backgroundColor: theme.colorSurface,
  },
  // The padding gives up what the thicker outline takes, so the content does not move.
  focusedBox: { borderWidth: 2, paddingHorizontal: 14, borderColor: theme.tones.primary.graphic },
  invalidBox: { borderWidth: 2, paddingHorizontal: 14, borderColor: theme.tones.danger.graphic },
}));
