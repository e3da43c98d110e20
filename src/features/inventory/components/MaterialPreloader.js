import { useMaterials, useMaterialUsage } from '../hooks/useMaterials';

export function MaterialPreloader() {
  useMaterials();
  return null;
}

export function MaterialUsagePreloader({ project }) {
  useMaterialUsage(project.id);
  return null;
}
