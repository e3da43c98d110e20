import { useApiMutation, useRecordList } from '../../../api';
import { compareText } from '../../../lib/search';
import { HOLIDAY_RESOURCE, REQUEST_RESOURCE } from '../api/leaveResources';

const compareByDate = (first, second) => compareText(first.date, second.date);

export const useHolidays = () =>
  useRecordList({ ...HOLIDAY_RESOURCE, compare: compareByDate, loadsAllPages: true });

/** Both writes need a connection. */
export function useHolidayChanges() {
  const mutate = useApiMutation();
  const { entity, path } = HOLIDAY_RESOURCE;
  const entities = [entity, REQUEST_RESOURCE.entity];
  return {
    createHoliday: (data) => mutate({ method: 'POST', url: path, data, entities }),
    deleteHoliday: (id) => mutate({ method: 'DELETE', url: `${path}/${id}`, entities }),
  };
}
