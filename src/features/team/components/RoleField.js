import { FieldFrame, SegmentedControl } from '../../../components';
import { ROLE_BADGES } from '../../member';

const ROLE_OPTIONS = Object.entries(ROLE_BADGES).map(([value, { label }]) => ({ value, label }));

const ROLE_HINTS = {
  employee: 'Sees and records their own work.',
  manager: 'Also plans, approves and edits the team’s work.',
  admin: 'Also manages people, settings and privacy.',
};

export function RoleField({ value, onChange, error, isOnBackground }) {
  return (
    <FieldFrame label="Role" hint={ROLE_HINTS[value]} error={error}>
      <SegmentedControl
        options={ROLE_OPTIONS}
        value={value}
        onChange={onChange}
        isOnBackground={isOnBackground}
      />
    </FieldFrame>
  );
}
