import { Big } from 'big.js';

import {
  AppText,
  IconTile,
  InlineBanner,
  LinearProgress,
  ListRow,
  LoadingPlaceholder,
  QueryBanner,
  Row,
  RowGroup,
  Section,
  Stack,
  ToneBadge,
} from '../../../components';
import { formatDuration } from '../../../lib/dates';
import { formatCount, formatMoney } from '../../../lib/numbers';
import { useIsOnline } from '../../../offline';
import { useSession } from '../../../runtime';
import { getProjectTone } from '../../project';
import { useMemberNames } from '../../member';
import { useProjectCosts } from '../hooks/useReport';

const MAX_NAMED_MEMBERS = 3;

function CostTotal({ costs, tone, currency }) {
  const { totalCost, budget } = costs;
  const remainder = budget === undefined ? undefined : new Big(budget).minus(totalCost);
  const isOverBudget = remainder?.lt(0);
  return (
    <Stack gap={8} style={{ padding: 16 }}>
      <Row wraps gap={8} justify="space-between">
        <AppText variant="title">{formatMoney(totalCost, currency)}</AppText>
        {remainder && (
          <ToneBadge
            tone={isOverBudget ? 'danger' : 'success'}
            label={`${formatMoney(remainder.abs(), currency)} ${isOverBudget ? 'over' : 'left'}`}
          />
        )}
      </Row>
      {remainder && (
        <LinearProgress
          label="Budget used"
          value={totalCost / budget}
          tone={isOverBudget ? 'danger' : tone}
        />
      )}
      <AppText variant="caption" isSecondary>
        {remainder ? `of a ${formatMoney(budget, currency)} budget` : 'so far · no budget set'}
      </AppText>
    </Stack>
  );
}

function UnratedHoursBanner({ labour }) {
  const getMemberName = useMemberNames();
  const memberIds = labour.unratedMemberIds;
  const people =
    memberIds.length > MAX_NAMED_MEMBERS
      ? formatCount(memberIds.length, 'person', 'people')
      : memberIds.map(getMemberName).join(', ');
  return (
    <InlineBanner
      tone="warning"
      title={`${formatDuration(labour.unratedSeconds)} without a pay rate`}
      text={`Not in the total. An admin can add a rate for ${people} under Members.`}
    />
  );
}

function describeLabour({ durationSeconds, unconfirmedSeconds }) {
  const clocked = `${formatDuration(durationSeconds)} clocked`;
  return unconfirmedSeconds > 0 ? `${clocked}, ${formatDuration(unconfirmedSeconds)} unconfirmed` : clocked;
}

function CostCard({ costs, tone }) {
  const { currency } = useSession().company;
  const { labour, materialCost } = costs;
  const hasOnlyUnratedHours = labour?.unratedSeconds > 0 && labour.unratedSeconds === labour.durationSeconds;
  return (
    <>
      <RowGroup dividerInset={16}>
        <CostTotal costs={costs} tone={tone} currency={currency} />
        {labour && (
          <ListRow
            leading={<IconTile icon="time" tone="primary" />}
            title="Labour"
            subtitle={describeLabour(labour)}
            trailing={
              <AppText variant="bodyStrong">
                {hasOnlyUnratedHours ? 'No rate' : formatMoney(labour.cost, currency)}
              </AppText>
            }
          />
        )}
        {materialCost !== undefined && (
          <ListRow
            leading={<IconTile icon="layers" tone="teal" />}
            title="Materials"
            subtitle="Used on this project"
            trailing={<AppText variant="bodyStrong">{formatMoney(materialCost, currency)}</AppText>}
          />
        )}
      </RowGroup>
      {labour?.unratedSeconds > 0 && <UnratedHoursBanner labour={labour} />}
    </>
  );
}

/** Hidden while the server does not know `project` yet, and if no module that has costs is on. */
export function ProjectCostsSection({ project }) {
  const { hasModule } = useSession();
  const isOnline = useIsOnline();
  const query = useProjectCosts(project.id);
  const hasCosts = hasModule('inventory') || (hasModule('attendance') && hasModule('resources'));
  if (!hasCosts || (!query.data && (project.isPendingSync || query.error?.status === 404))) return null;
  return (
    <Section title="Costs">
      <Stack>
        <QueryBanner query={query} subject="the costs" />
        {query.data && <CostCard costs={query.data} tone={getProjectTone(project.id)} />}
        {!query.data && !query.error && isOnline && <LoadingPlaceholder shape="rows" count={2} />}
      </Stack>
    </Section>
  );
}
