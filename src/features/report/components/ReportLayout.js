import { StyleSheet } from 'react-native';

import { IconTile, ListRow, RecordList, Row, Screen, SurfaceCard } from '../../../components';
import { ReportSummary } from './ReportSummary';
import { ShareButton } from './ShareButton';

const getRowKey = (row) => row.id ?? row.name;

/**
 * The frame that every report shares. `query` is `useReport(name, params)`. `screenProps`, `range` and
 * `onRangePress` come from the Reports screen. `children` go between the chart and the rows, and
 * `secondaryAction` beside "Share as CSV". `empty` is `{ icon, title, text }`.
 */
export function ReportLayout({
  name,
  range,
  params = range,
  query,
  screenProps,
  onRangePress,
  totalLabel,
  total,
  renderRow,
  empty,
  secondaryAction,
  children,
}) {
  const rows = query.data?.rows;
  const header = (
    <>
      <ReportSummary
        label={totalLabel}
        total={total}
        chart={query.data?.chart}
        range={range}
        onRangePress={onRangePress}
      />
      {children}
    </>
  );
  const footer = (
    <Row gap={8}>
      {secondaryAction}
      <ShareButton name={name} params={params} isDisabled={!rows?.length} style={styles.shareButton} />
    </Row>
  );
  return (
    <Screen {...screenProps} query={query} subject="this report" footer={footer}>
      <RecordList
        list={query}
        items={rows}
        layout="rows"
        dividerInset={16}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        header={header}
        empty={
          <SurfaceCard isFlush>
            <ListRow leading={<IconTile icon={empty.icon} />} title={empty.title} subtitle={empty.text} />
          </SurfaceCard>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ shareButton: { flex: 1, paddingHorizontal: 12 } });
