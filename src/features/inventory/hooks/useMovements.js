import { useRecordList } from '../../../api';
import { compareText } from '../../../lib/search';
import { MOVEMENTS } from '../api/resources';

const matchesMovement = (movement, { materialId }) => movement.materialId === materialId;

const compareNewestFirst = (first, second) =>
  Date.parse(second.at) - Date.parse(first.at) || compareText(second.id, first.id);

export function useMovements(materialId) {
  return useRecordList({
    ...MOVEMENTS,
    params: { materialId },
    matches: matchesMovement,
    compare: compareNewestFirst,
  });
}
