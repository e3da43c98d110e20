import { StyleSheet, View } from 'react-native';

import { matchesSearch } from '../../lib/search';
import { useSearch } from '../../lib/useSearch';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { SearchField } from '../forms/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ModalSheet } from './ModalSheet';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_SHOWN_COUNT = 40;

function PickerOptions({
  options,
  search: serverSearch,
  value,
  isMultiple,
  emptyText = 'Nothing to choose from yet.',
  onChange,
  onClose,
}) {
  const localSearch = useSearch();
  const search = serverSearch ?? localSearch;
  const matching = serverSearch
    ? options
    : options.filter((option) => matchesSearch(search.text, [option.label, option.caption]));
  const selectedValues = isMultiple ? value : [value];

  function handleSelect(option) {
    if (!isMultiple) {
      onChange(option.value, option);
      onClose();
    } else if (value.includes(option.value)) onChange(value.filter((selected) => selected !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <>
      {(serverSearch || options.length >= MIN_SEARCHABLE_COUNT) && (
        <SearchField search={search} placeholder="Search" />
      )}
      {isMultiple && <ActionButton isCompact label={`Done · ${value.length} selected`} onPress={onClose} />}
      <View>
        {matching.slice(0, MAX_SHOWN_COUNT).map((option) => (
          <ListRow
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={selectedValues.includes(option.value)}
            title={option.label}
            subtitle={option.caption}
            leading={option.leading}
            trailing={
              selectedValues.includes(option.value) && (
                <Icon name="checkmark-circle" size={24} tone="primary" />
              )
            }
            style={styles.option}
            onPress={() => handleSelect(option)}
          />
        ))}
        {matching.length === 0 && (
          <AppText isSecondary align="center" style={styles.note}>
            {search.text ? `No match for “${search.text}”` : emptyText}
          </AppText>
        )}
        {matching.length > MAX_SHOWN_COUNT && (
          <AppText isSecondary align="center" style={styles.note}>
            Search to find the others.
          </AppText>
        )}
      </View>
    </>
  );
}

/**
 * `options` are `{ value, label, caption, leading }`. With `isMultiple`, `value` is an array. Pass
 * `search` (from `useSearch`) when the caller filters the options, as with a search on the server.
 */
export function PickerSheet({ isVisible, onClose, icon, title, ...props }) {
  return (
    <ModalSheet isVisible={isVisible} onClose={onClose} icon={icon} title={title}>
      <PickerOptions {...props} onClose={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 60, paddingHorizontal: 4 },
  note: { paddingVertical: 24 },
});
