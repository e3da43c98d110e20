import { DateTile } from '../../../components';
import { formatDateAs } from '../../../lib/dates';

export const MonthDayTile = ({ date }) => (
  <DateTile caption={formatDateAs(date, 'MMM')} day={formatDateAs(date, 'D')} />
);
