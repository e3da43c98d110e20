import { View } from 'react-native';

import {
  AppText,
  Chevron,
  CircularProgress,
  Row,
  RowDivider,
  Stack,
  SurfaceCard,
  Touchable,
} from '../../../components';
import { countDaysBetween, formatDate } from '../../../lib/dates';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { getNameVariant, makeStyles } from '../../../theme';
import { countDaysLate, getProjectTone, isClosed } from '../lib/projects';
import { ProjectBadge } from './ProjectBadge';

function getDeadlineCaption(project, today) {
  if (!project.deadline || isClosed(project)) return 'Deadline';
  const daysLeft = countDaysBetween(today, project.deadline);
  if (daysLeft === 0) return 'Deadline · today';
  return `Deadline · ${formatCount(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'late'}`;
}

function Detail({ caption, text, tone }) {
  return (
    <Stack gap={2} isFlexible>
      <AppText variant="caption" isSecondary tone={tone}>
        {caption}
      </AppText>
      <AppText variant="bodyStrong" tone={tone} numberOfLines={2}>
        {text}
      </AppText>
    </Stack>
  );
}

function ProgressRing({ project }) {
  return (
    <CircularProgress value={project.progress / 100} tone={getProjectTone(project.id)} label="Progress">
      <AppText variant="title" maxFontSizeMultiplier={1}>
        {project.progress}
        <AppText variant="label" weight={700} maxFontSizeMultiplier={1}>
          %
        </AppText>
      </AppText>
    </CircularProgress>
  );
}

export function ProjectSummary({ project, today, onCustomerPress }) {
  const styles = useStyles();
  const { name, taskCount, doneTaskCount, startDate, deadline, customerName } = project;
  return (
    <SurfaceCard isFlush>
      <Row style={styles.main}>
        <Stack gap={4} align="flex-start" isFlexible>
          <ProjectBadge project={project} today={today} />
          <AppText variant={getNameVariant(name)} role="heading" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" isSecondary>
            {taskCount === 0
              ? 'No tasks yet'
              : `${formatNumber(doneTaskCount)} of ${formatCount(taskCount, 'task')} done`}
            {startDate && startDate > today && ` · starts ${formatDate(startDate, today)}`}
          </AppText>
        </Stack>
        <ProgressRing project={project} />
      </Row>
      <RowDivider inset={0} />
      <Row gap={0}>
        <Row style={styles.cell}>
          <Detail
            caption={getDeadlineCaption(project, today)}
            text={deadline ? formatDate(deadline, today) : 'Not set'}
            tone={countDaysLate(project, today) > 0 ? 'danger' : undefined}
          />
        </Row>
        {Boolean(customerName) && (
          <>
            <View style={styles.separator} />
            <Touchable onPress={onCustomerPress} style={styles.cell}>
              <Detail caption="Customer" text={customerName} />
              <Chevron />
            </Touchable>
          </>
        )}
      </Row>
    </SurfaceCard>
  );
}

const useStyles = makeStyles((theme) => ({
  main: { padding: 16 },
  name: { marginTop: 2, maxWidth: '100%' },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    paddingLeft: 16,
    paddingRight: 8,
  },
  separator: { alignSelf: 'stretch', width: 1, marginVertical: 14, backgroundColor: theme.colorBorder },
}));
