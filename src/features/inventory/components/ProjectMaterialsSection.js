import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionButton,
  AppText,
  IconTile,
  InlineBanner,
  ListRow,
  LoadingPlaceholder,
  QueryBanner,
  RowGroup,
  Section,
  Stack,
  useSheet,
} from '../../../components';
import { formatCount, formatMoney } from '../../../lib/numbers';
import { isWaiting, useIsOnline, useShownChanges } from '../../../offline';
import { useSession } from '../../../runtime';
import { MOVEMENTS } from '../api/resources';
import { useMaterialUsage } from '../hooks/useMaterials';
import { formatQuantity } from '../lib/labels';
import { LogUsageFlow } from './LogUsageFlow';

const COLLAPSED_ROW_COUNT = 5;

function UsageRows({ rows }) {
  const navigation = useNavigation();
  const { company } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      {rows.length === 0 && (
        <ListRow
          leading={<IconTile icon="cube" />}
          title="Nothing used yet"
          subtitle="Logged usage adds up here."
        />
      )}
      {shownRows.map(({ materialId, name, unit, qty, cost }) => (
        <ListRow
          key={materialId}
          leading={<IconTile icon="cube" tone="teal" />}
          title={name}
          subtitle={formatQuantity(qty, unit)}
          trailing={cost && <AppText variant="label">{formatMoney(cost, company.currency)}</AppText>}
          hasChevron
          onPress={() => navigation.navigate('MaterialDetail', { id: materialId })}
        />
      ))}
      {shownRows.length < rows.length && (
        <ActionButton
          variant="text"
          tone="primary"
          isCompact
          label={`Show all ${rows.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

export function ProjectMaterialsSection({ project }) {
  const usage = useMaterialUsage(project.id);
  const isOnline = useIsOnline();
  const logFlow = useSheet();
  const waitingCount = useShownChanges(MOVEMENTS.entity).filter(
    (change) => isWaiting(change) && change.body.projectId === project.id,
  ).length;
  return (
    <Section title="Materials used" linkLabel="Log usage" onLinkPress={() => logFlow.open()}>
      <Stack gap={8}>
        <QueryBanner query={usage} subject="materials used" />
        {!isOnline && waitingCount > 0 && (
          <InlineBanner
            tone="neutral"
            icon="cloud-upload"
            title={`${formatCount(waitingCount, 'entry', 'entries')} to sync`}
          />
        )}
        {usage.data && <UsageRows rows={usage.data.rows} />}
        {!usage.data && !usage.error && isOnline && <LoadingPlaceholder shape="rows" count={1} />}
      </Stack>
      {logFlow.key > 0 && <LogUsageFlow key={logFlow.key} {...logFlow.props} projectId={project.id} />}
    </Section>
  );
}
