import { IconTile } from '../../../components';
import { getProjectTone } from '../lib/projects';

export const ProjectIcon = ({ id, size }) => (
  <IconTile icon="business" tone={getProjectTone(id)} size={size} />
);
