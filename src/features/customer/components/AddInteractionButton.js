import { ActionButton } from '../../../components';

export const AddInteractionButton = ({ onPress }) => (
  <ActionButton label="Add note, call or meeting" icon="add" onPress={onPress} />
);
