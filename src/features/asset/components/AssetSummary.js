import {
  AppText,
  InlineBanner,
  InsetPanel,
  PendingSyncBadge,
  Row,
  Stack,
  SurfaceCard,
} from '../../../components';
import { formatShortDate } from '../../../lib/dates';
import { useToday } from '../../../runtime';
import { getNameVariant } from '../../../theme';
import { ASSET_KINDS } from '../lib/appearance';
import { describeService } from '../lib/service';
import { AssetTile } from './AssetTile';

function ServiceDate({ label, date, emptyText, today }) {
  return (
    <Stack gap={2} isFlexible>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText variant="bodyStrong" isSecondary={!date}>
        {date ? formatShortDate(date, today) : emptyText}
      </AppText>
    </Stack>
  );
}

export function AssetSummary({ asset }) {
  const today = useToday();
  const service = describeService(asset, today);
  return (
    <SurfaceCard>
      <Stack>
        <Row gap={14}>
          <AssetTile kind={asset.kind} size={60} />
          <Stack gap={2} align="flex-start" isFlexible>
            <AppText variant={getNameVariant(asset.name)} style={{ maxWidth: '100%' }}>
              {asset.name}
            </AppText>
            <AppText isSecondary>
              {[ASSET_KINDS[asset.kind].label, asset.tag].filter(Boolean).join(' · ')}
            </AppText>
            {asset.isPendingSync && <PendingSyncBadge />}
          </Stack>
        </Row>
        {service.tone && <InlineBanner tone={service.tone} icon={service.icon} title={service.text} />}
        <InsetPanel>
          <Row align="flex-start">
            <ServiceDate
              label="Last serviced"
              date={asset.lastServicedOn}
              emptyText="Not recorded"
              today={today}
            />
            <ServiceDate label="Next service" date={asset.serviceDue} emptyText="Not planned" today={today} />
          </Row>
        </InsetPanel>
      </Stack>
    </SurfaceCard>
  );
}
