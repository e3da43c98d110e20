import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionButton,
  DateTile,
  IconTile,
  ListRow,
  PendingSyncBadge,
  QueryBanner,
  RowGroup,
  Section,
  Stack,
  ToneBadge,
  useSheet,
} from '../../../components';
import { formatDateAs, toLocalDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { useAssetBookings } from '../hooks/useAssignments';
import { useDirectory } from '../hooks/useDirectory';
import { hasConflicts } from '../lib/assignments';
import { formatSlot } from '../lib/labels';
import { AssignmentSheet } from './form/AssignmentSheet';

const FIRST_ROW_COUNT = 5;
const MORE_ROW_COUNT = 20;

function BookingRow({ booking, title, onPress }) {
  const { timeZone } = useSession();
  const today = useToday();
  const date = toLocalDate(booking.start, timeZone);
  const badge = hasConflicts(booking) ? (
    <ToneBadge label="Conflict" tone="danger" icon="warning" />
  ) : (
    booking.isPendingSync && <PendingSyncBadge />
  );
  return (
    <ListRow
      leading={<DateTile caption={formatDateAs(date, 'ddd')} day={formatDateAs(date, 'D')} />}
      title={title}
      subtitle={formatSlot(booking, timeZone, today)}
      trailing={badge}
      hasChevron={Boolean(onPress) && !badge}
      onPress={onPress}
    />
  );
}

/** The bookings on Asset detail, and "Book asset" for managers. */
export function AssetBookings({ asset }) {
  const navigation = useNavigation();
  const { canManage } = useSession();
  const bookings = useAssetBookings(asset.id);
  const directory = useDirectory();
  const formSheet = useSheet();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const { items } = bookings;

  function openBooking(assignment) {
    if (assignment.needsConfirmation) navigation.navigate('WaitingChanges');
    else formSheet.open({ assignment });
  }

  function showMoreRows() {
    setRowCount(rowCount + MORE_ROW_COUNT);
    if (rowCount + MORE_ROW_COUNT >= items.length) bookings.loadMore();
  }

  return (
    <Section title="Bookings">
      <Stack>
        <QueryBanner query={bookings} subject="the bookings" />
        {items && (
          <RowGroup>
            {items.slice(0, rowCount).map((booking) => (
              <BookingRow
                key={booking.id}
                booking={booking}
                title={directory.getTitle(booking)}
                onPress={canManage ? () => openBooking(booking) : undefined}
              />
            ))}
            {items.length === 0 && (
              <ListRow leading={<IconTile icon="calendar" />} title="No upcoming bookings" />
            )}
            {items.length > rowCount && (
              <ActionButton
                variant="text"
                tone="primary"
                isCompact
                label="Show more"
                onPress={showMoreRows}
              />
            )}
          </RowGroup>
        )}
        {canManage && (
          <ActionButton
            icon="calendar"
            label="Book asset"
            variant="outline"
            onPress={() => formSheet.open({ initialValues: { assetId: asset.id } })}
          />
        )}
      </Stack>
      {formSheet.value && <AssignmentSheet key={formSheet.key} {...formSheet.props} {...formSheet.value} />}
    </Section>
  );
}
