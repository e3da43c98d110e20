import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PickerSheet } from '../sheets/PickerSheet';
import { useSheet } from '../sheets/useSheet';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** A field that shows `text` and opens something when pressed. */
export function ButtonField({
  label,
  isOptional,
  error,
  hint,
  icon,
  leading,
  text,
  placeholder = 'Choose',
  isDisabled,
  style,
  onPress,
}) {
  const styles = useFieldStyles();
  const color = useTheme().colorTextSecondary;
  return (
    <FieldFrame label={label} isOptional={isOptional} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        {leading ?? (icon && <Icon name={icon} color={color} />)}
        <AppText isSecondary={!text || isDisabled} numberOfLines={1} style={{ flex: 1, fontSize: 16 }}>
          {text || placeholder}
        </AppText>
        {!isDisabled && <Icon name="chevron-down" size={20} color={color} />}
      </Touchable>
    </FieldFrame>
  );
}

/**
 * Picks from `options`, as `PickerSheet` does. `noneLabel` adds the choice null. `selectedOption` is for
 * a value that `options` may lack, such as one outside the current search.
 */
export function SelectField({
  options,
  selectedOption,
  value,
  onChange,
  noneLabel,
  isMultiple,
  search,
  emptyText,
  ...fieldProps
}) {
  const picker = useSheet();
  const values = isMultiple ? value : [value];
  const selected = selectedOption
    ? [selectedOption]
    : options.filter((option) => values.includes(option.value));
  return (
    <>
      <ButtonField
        text={selected.map((option) => option.label).join(', ')}
        leading={selected.length === 1 ? selected[0].leading : undefined}
        placeholder={noneLabel}
        onPress={() => picker.open()}
        {...fieldProps}
      />
      <PickerSheet
        {...picker.props}
        title={fieldProps.label}
        options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
        value={value}
        onChange={onChange}
        isMultiple={isMultiple}
        search={search}
        emptyText={emptyText}
      />
    </>
  );
}
