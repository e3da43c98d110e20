import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, AvatarGroup, Icon, LinearProgress, Row, Stack, SurfaceCard } from '../../../components';
import { formatShortDate } from '../../../lib/dates';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { useTheme } from '../../../theme';
import { countDaysLate, getProjectTone } from '../lib/projects';
import { ProjectBadge } from './ProjectBadge';
import { ProjectIcon } from './ProjectIcon';

function Fact({ icon, text, tone }) {
  const theme = useTheme();
  return (
    <Row gap={4}>
      <Icon name={icon} size={15} color={tone ? theme.tones[tone].text : theme.colorTextSecondary} />
      <AppText
        variant="caption"
        isSecondary
        tone={tone}
        weight={tone ? 600 : undefined}
        style={styles.factText}
      >
        {text}
      </AppText>
    </Row>
  );
}

function DeadlineFact({ project, today }) {
  const date = formatShortDate(project.deadline, today);
  const daysLate = countDaysLate(project, today);
  if (daysLate === 0) return <Fact icon="flag-outline" text={date} />;
  return <Fact icon="flag" tone="danger" text={`${date} · ${formatCount(daysLate, 'day')} late`} />;
}

export const ProjectCard = memo(function ProjectCard({ project, today, getMemberName, onPress }) {
  const { id, name, customerName, progress, doneTaskCount, taskCount, memberIds } = project;
  const crew = memberIds.map((memberId) => ({ id: memberId, name: getMemberName(memberId) }));
  return (
    <SurfaceCard onPress={() => onPress(id)} style={styles.card}>
      <Row>
        <ProjectIcon id={id} />
        <Stack gap={0} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          {Boolean(customerName) && (
            <AppText variant="caption" isSecondary numberOfLines={1}>
              {customerName}
            </AppText>
          )}
        </Stack>
        <ProjectBadge project={project} today={today} />
      </Row>
      <Row gap={8} style={styles.progress}>
        <LinearProgress
          value={progress / 100}
          tone={getProjectTone(id)}
          label="Progress"
          style={styles.bar}
        />
        <AppText variant="label" align="right" isTabular style={styles.percent}>
          {progress}%
        </AppText>
      </Row>
      <Row gap={8} style={styles.footer}>
        <Row wraps isFlexible style={styles.facts}>
          <Fact
            icon="checkmark-circle-outline"
            text={
              taskCount === 0 ? 'No tasks' : `${formatNumber(doneTaskCount)} of ${formatNumber(taskCount)}`
            }
          />
          {project.deadline && <DeadlineFact project={project} today={today} />}
        </Row>
        <AvatarGroup people={crew} />
      </Row>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 12 },
  progress: { marginTop: 10 },
  bar: { flex: 1 },
  percent: { minWidth: 38 },
  footer: { minHeight: 32, marginTop: 6 },
  facts: { rowGap: 2, columnGap: 10 },
  factText: { flexShrink: 1 },
});
