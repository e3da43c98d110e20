import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BareInput } from './BareInput';
import { FieldFrame, useFieldStyles } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_KIND = {
  email: { ...VERBATIM, inputMode: 'email' },
  password: VERBATIM,
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top' },
};

/** `kind` is email, password, phone, decimal, integer, code or multiline. Other props go to the input. */
export function TextField({
  label,
  isOptional,
  error,
  hint,
  kind,
  icon,
  trailing,
  value,
  onChange,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} isOptional={isOptional} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color={theme.colorTextSecondary} />}
        <BareInput
          aria-label={label}
          accessibilityHint={error}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          secureTextEntry={kind === 'password' && !isRevealed}
          style={[kind === 'multiline' && styles.multiline, inputStyle]}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {kind === 'password' && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            style={styles.revealButton}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14 },
  revealButton: { marginRight: -10 },
});
