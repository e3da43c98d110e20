import { InitialsAvatar, LoadingPlaceholder, ModalSheet, QueryBanner, Stack } from '../../../components';
import { useIsOnline } from '../../../offline';
import { useToday } from '../../../runtime';
import { formatRange } from '../lib/ranges';

/** The detail of one person's `row` in a report. */
export function MemberSheet({ row, range, ...sheetProps }) {
  return (
    <ModalSheet
      {...sheetProps}
      leading={<InitialsAvatar id={row.id} name={row.name} size={48} />}
      title={row.name}
      subtitle={formatRange(range, useToday())}
    />
  );
}

/** Renders `children(data)` as rows that span the sheet, once `query` has loaded `subject`. */
export function SheetRows({ query, subject, children }) {
  const isOnline = useIsOnline();
  return (
    <>
      <QueryBanner query={query} subject={subject} />
      {query.data ? (
        <Stack gap={0} style={{ marginHorizontal: -16 }}>
          {children(query.data)}
        </Stack>
      ) : (
        <LoadingPlaceholder shape="rows" count={2} isStalled={Boolean(query.error) || !isOnline} />
      )}
    </>
  );
}
