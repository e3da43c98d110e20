import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, RowGroup, Section } from '../../../components';
import { useSession } from '../../../runtime';

const STEPS = [
  {
    field: 'hasSite',
    modules: ['attendance'],
    icon: 'qr-code',
    tone: 'primary',
    title: 'Add a site',
    subtitle: 'Get the code that your crew scans',
    route: ['Admin', { tab: 'sites' }],
  },
  {
    field: 'hasInvited',
    icon: 'people',
    tone: 'info',
    title: 'Invite people',
    subtitle: 'They join with an 8-character code',
    route: ['Admin', { tab: 'members' }],
  },
  {
    field: 'hasProject',
    modules: ['projects'],
    icon: 'briefcase',
    tone: 'violet',
    title: 'Create a project',
    subtitle: 'Plan the tasks of your first job',
    route: ['ProjectForm'],
  },
];

/** The first steps of a new company, until all are done. */
export function SetupChecklist({ home }) {
  const navigation = useNavigation();
  const steps = STEPS.filter(useSession().canAccess);
  if (!home?.setup || steps.every(({ field }) => home.setup[field])) return null;

  return (
    <Section title="Get started">
      <RowGroup>
        {steps.map(({ field, icon, tone, title, subtitle, route }) =>
          home.setup[field] ? (
            <ListRow
              key={field}
              leading={<IconTile icon="checkmark" tone="success" />}
              title={title}
              subtitle="Done"
            />
          ) : (
            <ListRow
              key={field}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              subtitle={subtitle}
              hasChevron
              onPress={() => navigation.navigate(...route)}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
