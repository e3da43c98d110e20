import { formatDateAs } from '../../../lib/dates';
import { formatNumber } from '../../../lib/numbers';

const SECONDS_PER_HOUR = 3600;
const MAX_LABELLED_COLUMNS = 7;
const MAX_GRID_STEPS = 4;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];

/** "7.5", "118", "1.2k" or "35M": at most four characters, to fit above a column. */
export function formatCompact(value) {
  const [divisor, suffix] = value >= 999_500 ? [1e6, 'M'] : value >= 999.5 ? [1e3, 'k'] : [1, ''];
  const scaled = value / divisor;
  return formatNumber(scaled.toFixed(scaled < 10 ? 1 : 0)) + suffix;
}

function formatPeriod({ from, to }, interval, isNarrow) {
  switch (interval) {
    case 'day':
      return formatDateAs(from, 'ddd');
    case 'week':
      return from === to ? formatDateAs(from, 'D') : `${formatDateAs(from, 'D')}–${formatDateAs(to, 'D')}`;
    case 'month':
      return formatDateAs(from, 'MMM').slice(0, isNarrow ? 1 : 3);
    default: {
      const quarter = Math.ceil(formatDateAs(from, 'M') / 3);
      return quarter === 1 ? formatDateAs(from, '’YY') : `Q${quarter}`;
    }
  }
}

/**
 * Returns the columns of `ColumnChart`, with seconds as hours. Narrow columns have no value label.
 *
 * @param {import('../../../api/schema').components['schemas']['ReportChart']} chart
 */
export function toColumns({ interval, unit, points }) {
  const isNarrow = points.length > MAX_LABELLED_COLUMNS;
  return points.map((point) => {
    const value = Number(point.value) / (unit === 'seconds' ? SECONDS_PER_HOUR : 1);
    return {
      key: point.from,
      label: formatPeriod(point, interval, isNarrow),
      value: Number(value.toFixed(2)),
      valueLabel: isNarrow ? undefined : formatCompact(value),
    };
  });
}

/** Returns round, evenly spaced values from 0 to at least `maxValue`, highest first. */
export function listGridValues(maxValue) {
  const minStep = Math.max(maxValue / MAX_GRID_STEPS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_FACTORS.map((factor) => factor * magnitude).find(
    (candidate) => candidate >= minStep && Number.isInteger(candidate),
  );
  const stepCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: stepCount + 1 }, (_, index) => (stepCount - index) * step);
}
