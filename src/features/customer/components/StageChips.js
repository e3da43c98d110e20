import { FilterChips } from '../../../components';
import { STAGES, toStageOption } from '../lib/stages';

/** `value` is undefined for all stages. `counts` is undefined until it is known. */
export function StageChips({ counts, value, onChange }) {
  const totalCount = counts && STAGES.reduce((sum, stage) => sum + counts[stage], 0);
  const options = [
    { value: undefined, label: 'All', count: totalCount },
    ...STAGES.map((stage) => ({ ...toStageOption(stage), count: counts?.[stage] })),
  ];
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
