import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ActionButton,
  AppText,
  AvatarGroup,
  Chevron,
  ListRow,
  ModalSheet,
  Row,
  SurfaceCard,
  useSheet,
} from '../../../components';
import { formatMoment } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { openTab } from '../../../navigation/openTab';
import { useSession, useToday } from '../../../runtime';
import { useProjectResources } from '../hooks/useAssignments';
import { useDirectory } from '../hooks/useDirectory';
import { AssignmentSheet } from './form/AssignmentSheet';
import { ResourceAvatar } from './ResourceAvatar';

const KINDS = {
  member: { title: 'People', icon: 'people', addLabel: 'Assign people', emptyText: 'Nobody assigned' },
  asset: { title: 'Assets', icon: 'construct', addLabel: 'Book asset', emptyText: 'None booked' },
};
const NARROW_SCREEN_WIDTH = 370;

function CardSummary({ kind, resources }) {
  const avatarSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 26 : 32;
  if (!resources?.length) {
    return (
      <AppText variant="caption" isSecondary>
        {resources ? KINDS[kind].emptyText : '–'}
      </AppText>
    );
  }
  if (kind === 'member') return <AvatarGroup people={resources} size={avatarSize} />;
  return (
    <>
      <ResourceAvatar resource={resources[0]} size={avatarSize} isTinted />
      <View style={styles.flexible}>
        {resources.slice(0, 2).map(({ id, name }) => (
          <AppText key={id} variant="caption" numberOfLines={1}>
            {name}
          </AppText>
        ))}
      </View>
    </>
  );
}

/** `resources` is undefined until loaded. `onAdd` is absent for a member who cannot plan. */
function ResourceCard({ kind, resources, onAdd, onCalendarPress }) {
  const { timeZone } = useSession();
  const today = useToday();
  const sheet = useSheet();
  const { title, icon, addLabel, emptyText } = KINDS[kind];
  const closeAndRun = (action) => () => {
    sheet.close();
    action();
  };
  return (
    <>
      <SurfaceCard
        aria-label={`${title}: ${resources?.length ?? 'not loaded'}`}
        onPress={() => sheet.open()}
        style={styles.card}
      >
        <Row gap={4}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="label" weight={500} isSecondary style={styles.flexible}>
            {resources?.length}
          </AppText>
          <Chevron />
        </Row>
        <Row gap={8} style={styles.summary}>
          <CardSummary kind={kind} resources={resources} />
        </Row>
      </SurfaceCard>
      <ModalSheet {...sheet.props} icon={icon} title={title} subtitle="On this project today or later">
        {onAdd && <ActionButton icon="add" label={addLabel} onPress={closeAndRun(onAdd)} />}
        <View>
          {resources?.map((resource) => (
            <ListRow
              key={resource.id}
              leading={<ResourceAvatar resource={resource} size={40} isTinted />}
              title={resource.name}
              subtitle={`${formatMoment(resource.nextStart, timeZone, today)} · ${formatCount(resource.assignmentCount, kind === 'member' ? 'shift' : 'booking')}`}
              style={styles.row}
            />
          ))}
          {!resources?.length && (
            <AppText isSecondary>{resources ? `${emptyText} yet.` : 'This isn’t on your phone yet.'}</AppText>
          )}
        </View>
        {onCalendarPress && (
          <ActionButton
            variant="muted"
            icon="calendar"
            label="Show in the calendar"
            onPress={closeAndRun(onCalendarPress)}
          />
        )}
      </ModalSheet>
    </>
  );
}

/** The People and Assets cards of Project detail. */
export function ProjectResourceCards({ project }) {
  const navigation = useNavigation();
  const { canManage, hasModule } = useSession();
  const { data } = useProjectResources(project);
  const directory = useDirectory();
  const formSheet = useSheet();

  function renderCard(kind, entries) {
    const managerProps = canManage && {
      onAdd: () => formSheet.open({ kind, projectId: project.id }),
      onCalendarPress: () => openTab(navigation, 'Calendar', { projectId: project.id }),
    };
    const resources = entries?.map((entry) => ({ ...directory.getResource(entry.id), ...entry }));
    return <ResourceCard kind={kind} resources={resources} {...managerProps} />;
  }

  return (
    <Row align="stretch">
      {renderCard('member', data?.members)}
      {hasModule('assets') && renderCard('asset', data?.assets)}
      {formSheet.value && (
        <AssignmentSheet key={formSheet.key} {...formSheet.props} initialValues={formSheet.value} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 6, paddingHorizontal: 14, paddingVertical: 12 },
  summary: { minHeight: 36 },
  flexible: { flex: 1 },
  row: { paddingHorizontal: 0 },
});
