import { useMemo } from 'react';

import { useSession } from '../../../runtime';
import { ASSET_KINDS, useAssets } from '../../asset';
import { getFirstName, useMembers } from '../../member';
import { getProjectTone, useProjects } from '../../project';
import { UNAVAILABLE_LABELS } from '../lib/resources';

const UNKNOWN_RESOURCE = { name: '', shortName: '', icon: 'cube' };

const toMemberResource = ({ id, name, active }) => ({
  id,
  kind: 'member',
  reference: { memberId: id },
  name,
  shortName: getFirstName(name),
  isActive: active,
});

const toAssetResource = ({ id, name, kind, status, serviceDue }) => ({
  id,
  kind: 'asset',
  reference: { assetId: id },
  name,
  shortName: name,
  isActive: status !== 'retired',
  icon: ASSET_KINDS[kind].icon,
  tone: ASSET_KINDS[kind].tone,
  unavailableLabel: UNAVAILABLE_LABELS[status],
  status,
  serviceDue,
});

/**
 * Resolves the IDs in assignments from the cached lists. `resources` holds the members, then the
 * assets; a resource's `reference` is its field in an assignment. Call it per screen, not per row.
 */
export function useDirectory() {
  const { hasModule } = useSession();
  const members = useMembers().items;
  const assets = useAssets().items;
  const projects = useProjects().items;

  return useMemo(() => {
    const resources = [
      ...(members ?? []).map(toMemberResource),
      ...(hasModule('assets') ? (assets ?? []).map(toAssetResource) : []),
    ];
    const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));
    const projectNamesById = new Map(projects?.map(({ id, name }) => [id, name]));
    return {
      resources,
      getResource: (id) => resourcesById.get(id) ?? { ...UNKNOWN_RESOURCE, id },
      /** The project's name, or a plain word for an assignment without a project. */
      getTitle: ({ projectId, assetId }) => projectNamesById.get(projectId) ?? (assetId ? 'Booked' : 'Shift'),
      getTone: ({ projectId }) => (projectId ? getProjectTone(projectId) : 'neutral'),
    };
  }, [assets, hasModule, members, projects]);
}
