import { useState } from 'react';

import {
  ActionButton,
  Chip,
  InlineBanner,
  ModalSheet,
  RangeCalendar,
  Row,
  selectRangeDate,
} from '../../../components';
import { countDaysBetween } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { useToday } from '../../../runtime';
import { formatRange, isRangeTooLong, isSameRange, listPresets } from '../lib/ranges';

/** A preset applies at once; days on the calendar apply with the button. Give the sheet a new `key` per opening. */
export function DateRangeSheet({ range, onChange, ...sheetProps }) {
  const today = useToday();
  // A tap after a one-day range would extend it, so the draft starts empty.
  const [draft, setDraft] = useState(null);
  const shownRange = draft ?? range;
  const isTooLong = isRangeTooLong(shownRange);

  function applyRange(selectedRange) {
    onChange(selectedRange);
    sheetProps.onClose();
  }

  return (
    <ModalSheet
      {...sheetProps}
      icon="calendar"
      title="Period"
      subtitle={
        draft && draft.from === draft.to
          ? 'Now tap the last day'
          : formatCount(countDaysBetween(shownRange.from, shownRange.to) + 1, 'day')
      }
    >
      <Row wraps gap={8}>
        {listPresets(today).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isSameRange(preset.range, shownRange)}
            onPress={() => applyRange(preset.range)}
          />
        ))}
      </Row>
      <RangeCalendar {...shownRange} onDatePress={(date) => setDraft(selectRangeDate(draft ?? {}, date))} />
      {isTooLong && <InlineBanner tone="danger" title="A report covers at most 3 years" />}
      <ActionButton
        label={`Show ${formatRange(shownRange, today)}`}
        isDisabled={isTooLong}
        onPress={() => applyRange(shownRange)}
      />
    </ModalSheet>
  );
}
