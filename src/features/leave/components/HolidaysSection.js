import { useState } from 'react';

import {
  ActionButton,
  ConfirmSheet,
  IconButton,
  IconTile,
  ListRow,
  LoadingPlaceholder,
  QueryBanner,
  RowGroup,
  Section,
  Stack,
  useSheet,
} from '../../../components';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { useToday } from '../../../runtime';
import { useHolidayChanges, useHolidays } from '../hooks/useHolidays';
import { HolidaySheet } from './HolidaySheet';
import { MonthDayTile } from './MonthDayTile';

function HolidayRows({ holidays, onAdd, onRemove }) {
  const today = useToday();
  const [showsPast, setShowsPast] = useState(false);
  const shown = holidays.filter(({ date }) => showsPast || date >= today);
  const hiddenCount = holidays.length - shown.length;
  return (
    <>
      <RowGroup>
        {shown.length === 0 && (
          <ListRow
            leading={<IconTile icon="flag" tone="warning" />}
            title="No holidays ahead — add one"
            subtitle="A holiday costs nobody a day of leave."
            hasChevron
            onPress={onAdd}
          />
        )}
        {shown.map((holiday) => (
          <ListRow
            key={holiday.id}
            leading={<MonthDayTile date={holiday.date} />}
            title={holiday.name}
            subtitle={formatDate(holiday.date)}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={`Remove ${holiday.name}`}
                onPress={() => onRemove(holiday)}
              />
            }
            style={{ paddingRight: 4 }}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <ActionButton
          variant="text"
          isCompact
          label={`Show ${formatCount(hiddenCount, 'past holiday')}`}
          onPress={() => setShowsPast(true)}
        />
      )}
    </>
  );
}

export function HolidaysSection() {
  const holidays = useHolidays();
  const { deleteHoliday } = useHolidayChanges();
  const addSheet = useSheet();
  const removeSheet = useSheet();
  const openAddSheet = () => addSheet.open();
  return (
    <Section title="Holidays" linkLabel="Add holiday" onLinkPress={openAddSheet}>
      <Stack gap={8}>
        <QueryBanner query={holidays} subject="holidays" />
        {holidays.items ? (
          <HolidayRows holidays={holidays.items} onAdd={openAddSheet} onRemove={removeSheet.open} />
        ) : (
          <LoadingPlaceholder shape="rows" count={2} isStalled={Boolean(holidays.error)} />
        )}
      </Stack>
      <HolidaySheet key={addSheet.key} {...addSheet.props} />
      <ConfirmSheet
        {...removeSheet.props}
        icon="trash"
        title="Remove this holiday?"
        subtitle={removeSheet.value?.name}
        text="Leave that includes it is counted again, so it can cost people a day."
        confirmLabel="Remove holiday"
        isDestructive
        onConfirm={() => deleteHoliday(removeSheet.value.id)}
      />
    </Section>
  );
}
