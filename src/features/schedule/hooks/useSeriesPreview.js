import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../../offline';
import { useRuntime } from '../../../runtime';
import { listResourceIds } from '../lib/assignmentForm';
import { SERIES_PATH } from '../lib/assignments';

/**
 * Asks the server what saving `series` would do. Returns undefined offline, and while the form is
 * incomplete or invalid. An old answer would mislead, so none is kept.
 *
 * @returns {import('../../../api/schema').components['schemas']['AssignmentSeriesPreview'] | undefined}
 */
export function useSeriesPreview(series) {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const hasValidRepeat =
    !series.repeat || (Boolean(series.repeat.until) && series.repeat.weekdays.length > 0);
  const { data } = useQuery({
    queryKey: ['seriesPreview', series],
    queryFn: ({ signal }) =>
      api.request({ method: 'POST', url: `${SERIES_PATH}/preview`, data: series, signal }),
    enabled: isOnline && hasValidRepeat && listResourceIds(series).length > 0,
    gcTime: 0,
  });
  return isOnline ? data : undefined;
}
