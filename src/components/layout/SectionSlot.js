import { createContext, use } from 'react';

import { useSession } from '../../runtime';

/** Holds the manifests of `src/screens/areas.js`. */
export const AreasContext = createContext([]);

/** Returns the entries of the manifests' list `kind` that the member may use, by `order`. */
export function useAreaEntries(kind) {
  const { canAccess } = useSession();
  return use(AreasContext)
    .flatMap((area) => area[kind] ?? [])
    .filter(canAccess)
    .sort((first, second) => first.order - second.order);
}

/** Renders the sections that the areas declare for the slot `name`, each with the other props. */
export function SectionSlot({ name, ...props }) {
  return useAreaEntries('sections')
    .filter(({ slot }) => slot === name)
    .map(({ key, Component }) => <Component key={key} {...props} />);
}
