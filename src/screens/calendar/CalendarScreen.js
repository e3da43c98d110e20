import { useCallback } from 'react';

import { Screen, useSheet } from '../../components';
import {
  AgendaView,
  AssignmentSheet,
  CalendarBar,
  DayNotesBar,
  DayNotesSheet,
  DayView,
  getDayNotes,
  ProjectFilterBanner,
  ProjectFilterButton,
  ShiftSheet,
  useCalendar,
  useCalendarSelection,
  WeekView,
} from '../../features/schedule';
import { useSession } from '../../runtime';
import { useTheme } from '../../theme';

export function CalendarScreen({ navigation, route }) {
  const { canManage, hasModule } = useSession();
  const theme = useTheme();
  const { date, view, projectId, select } = useCalendarSelection(route.params);
  const calendar = useCalendar(date);
  const { query, directory } = calendar;
  const formSheet = useSheet();
  const shiftSheet = useSheet();
  const notesSheet = useSheet();
  const canPlan = canManage && hasModule('resources');

  const selectDate = (selectedDate) => select({ date: selectedDate });
  const openDay = useCallback((selectedDate) => select({ date: selectedDate, view: 'day' }), [select]);
  const getNotes = (notesDate) => getDayNotes(query.data, notesDate, projectId);
  const openNotes = (notesDate) => notesSheet.open({ date: notesDate, notes: getNotes(notesDate) });
  const openProject = (id) => navigation.navigate('ProjectDetail', { id });
  const openNewAssignment = (values) => formSheet.open({ initialValues: { date, projectId, ...values } });

  function openAssignment(assignment) {
    if (assignment.isPreview || assignment.needsConfirmation) navigation.navigate('WaitingChanges');
    else if (canPlan) formSheet.open({ assignment });
    else shiftSheet.open(assignment);
  }

  function renderView() {
    const viewProps = { calendar, date, onDateChange: selectDate };
    const filterProps = {
      projectId,
      filterButton: hasModule('projects') && (
        <ProjectFilterButton projectId={projectId} onChange={(id) => select({ projectId: id })} />
      ),
    };
    const notesProps = { getNotes, onNotesPress: openNotes, onDayPress: openDay };
    if (view === 'day' && hasModule('resources')) {
      const notesBar = query.data && (
        <DayNotesBar notes={getNotes(date)} directory={directory} onPress={() => openNotes(date)} />
      );
      return (
        <DayView
          {...viewProps}
          {...filterProps}
          notesBar={notesBar}
          onAssignmentPress={openAssignment}
          onCreate={openNewAssignment}
        />
      );
    }
    if (canPlan) return <WeekView {...viewProps} {...filterProps} {...notesProps} />;
    return (
      <AgendaView
        {...viewProps}
        {...notesProps}
        isWholeWeek={view === 'week'}
        onAssignmentPress={openAssignment}
        onProjectPress={openProject}
      />
    );
  }

  return (
    <Screen
      appBar={
        <CalendarBar
          date={date}
          onDateChange={selectDate}
          view={view}
          onViewChange={(selectedView) => select({ view: selectedView })}
          onAdd={canPlan ? () => openNewAssignment() : undefined}
        />
      }
      header={
        Boolean(projectId) && (
          <ProjectFilterBanner
            projectId={projectId}
            directory={directory}
            onClear={() => select({ projectId: null })}
          />
        )
      }
      query={query}
      subject="the calendar"
      style={{ backgroundColor: theme.colorSurface }}
    >
      {renderView()}
      {canPlan && formSheet.value && (
        <AssignmentSheet key={formSheet.key} {...formSheet.props} {...formSheet.value} />
      )}
      <ShiftSheet sheet={shiftSheet} directory={directory} onProjectPress={openProject} />
      <DayNotesSheet sheet={notesSheet} directory={directory} onProjectPress={openProject} />
    </Screen>
  );
}
