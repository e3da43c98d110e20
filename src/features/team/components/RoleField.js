import { FieldFrame, SegmentedControl } from '../../../components';
import { ROLE_BADGES } from '../../member';

const ROLE_OPTIONS = Object.entries(ROLE_BADGES).map(([value, { label }]) => ({ value, label }));

const ROLE_HINTS = {
  employee: 'Clocks in, works on tasks and asks for leave.',
  manager: 'Also plans work, approves leave and reads reports.',
  admin: 'Also manages people, modules, sites and privacy.',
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
