import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, RowGroup, Section, useAreaEntries } from '../../../components';

/** Links to the modules that are on. Rendered only if none of them has a section of its own on Home. */
export function HomeShortcuts() {
  const navigation = useNavigation();
  const hasModuleSection = useAreaEntries('sections').some(({ slot, modules }) => slot === 'home' && modules);
  const tabLinks = useAreaEntries('tabs').map((tab) => ({ ...tab, label: tab.name, route: tab.name }));
  const links = [...tabLinks, ...useAreaEntries('moreLinks')].filter(({ modules }) => modules);
  if (hasModuleSection) return null;

  return (
    <Section title="Your tools">
      <RowGroup>
        {links.map(({ label, icon, tone, route }) => (
          <ListRow
            key={route}
            leading={<IconTile icon={icon} tone={tone} />}
            title={label}
            hasChevron
            onPress={() => navigation.navigate(route)}
          />
        ))}
        {links.length === 0 && (
          <ListRow
            leading={<IconTile icon="apps" />}
            title="Nothing is switched on for you"
            subtitle="An admin can switch on modules under Admin."
          />
        )}
      </RowGroup>
    </Section>
  );
}
