import { Chip, FieldFrame, Row } from '../../../components';
import { PROJECT_STATUS_BADGES } from '../lib/projects';

/** Archiving is not among them: it has its own confirmation in the project's menu. */
const SELECTABLE_STATUSES = ['planned', 'active', 'on_hold', 'done'];

export function ProjectStatusField({ value, onChange, error }) {
  return (
    <FieldFrame
      label="Status"
      error={error}
      hint={value === 'archived' && 'Choose a status to restore the project.'}
    >
      <Row role="radiogroup" gap={8} wraps>
        {SELECTABLE_STATUSES.map((status) => (
          <Chip
            key={status}
            label={PROJECT_STATUS_BADGES[status].label}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
