/** The props of each stage's `ToneBadge`, in the order of a deal. */
export const STAGE_BADGES = {
  lead: { label: 'Lead', tone: 'neutral' },
  prospect: { label: 'Prospect', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  lost: { label: 'Lost', tone: 'danger' },
};

export const STAGES = Object.keys(STAGE_BADGES);

/** The stages that follow each other. Lost can follow any of them. */
export const OPEN_STAGES = STAGES.filter((stage) => stage !== 'lost');

export const toStageOption = (stage) => ({ value: stage, label: STAGE_BADGES[stage].label });

/** Returns the same shape as `GET /customer-counts`. */
export function countByStage(customers) {
  const counts = Object.fromEntries(STAGES.map((stage) => [stage, 0]));
  customers.forEach(({ stage }) => counts[stage]++);
  return counts;
}
