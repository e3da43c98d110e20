import { useWatch } from 'react-hook-form';

import { InlineBanner } from '../../../../components';
import { useIsOnline } from '../../../../offline';
import { useSession } from '../../../../runtime';
import { useSeriesPreview } from '../../hooks/useSeriesPreview';
import { listResourceIds, toSeries } from '../../lib/assignmentForm';
import { formatMinuteCount, joinNames } from '../../lib/labels';
import { getDurationMinutes } from '../../lib/wallClock';
import { ConflictBanners } from '../ConflictBanners';

/** Says, before saving, whether the form's people or assets are free. `assignmentId` is the one being edited. */
export function AvailabilityBanner({ form, assignmentId, directory }) {
  const { timeZone } = useSession();
  const isOnline = useIsOnline();
  const series = toSeries(useWatch({ control: form.control }), timeZone);
  const preview = useSeriesPreview({ ...series, id: assignmentId });
  if (!isOnline)
    return <InlineBanner icon="cloud-offline" title="Conflicts are checked when you’re back online" />;
  if (!preview) return null;

  const names = listResourceIds(series).map((id) => directory.getResource(id).shortName);
  const areSeveral = names.length > 1;
  if (preview.conflicts.length > 0)
    return (
      <ConflictBanners
        conflicts={preview.conflicts}
        directory={directory}
        showsNames={areSeveral}
        maxCount={2}
      />
    );
  const dayCount = preview.assignmentCount / names.length;
  const period =
    dayCount > 1 ? `on all ${dayCount} days` : `for ${formatMinuteCount(getDurationMinutes(series))}`;
  return (
    <InlineBanner tone="success" title={`${joinNames(names)} ${areSeveral ? 'are' : 'is'} free ${period}`} />
  );
}
