import { ActionButton, InlineBanner, QueryContent, Screen, useAreaEntries, useSheet } from '../../components';
import {
  isArchived,
  ProjectMenu,
  ProjectSummary,
  ProjectTaskList,
  TaskSheet,
  useProject,
  useTasks,
} from '../../features/project';
import { useSession, useToday } from '../../runtime';

/** Sections of the `project` slot with a lower `order` come before the tasks, and the others after. */
const TASKS_ORDER = 15;

function ProjectContent({ project, tasks, navigation, onTaskPress }) {
  const today = useToday();
  const sections = useAreaEntries('sections').filter(({ slot }) => slot === 'project');
  const renderSection = ({ key, Component }) => <Component key={key} project={project} />;
  const header = (
    <>
      {isArchived(project) && (
        <InlineBanner
          tone="neutral"
          icon="archive"
          title="This project is archived"
          text="It takes no new tasks."
        />
      )}
      <ProjectSummary
        project={project}
        today={today}
        onCustomerPress={() => navigation.navigate('CustomerDetail', { id: project.customerId })}
      />
      {sections.filter(({ order }) => order < TASKS_ORDER).map(renderSection)}
    </>
  );
  const footer = sections.filter(({ order }) => order >= TASKS_ORDER).map(renderSection);
  return <ProjectTaskList list={tasks} header={header} footer={footer} onTaskPress={onTaskPress} />;
}

export function ProjectDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { canManage } = useSession();
  const query = useProject(id);
  const tasks = useTasks({ projectId: id });
  const taskSheet = useSheet();
  const project = query.data;

  const menu = project && canManage && (
    <ProjectMenu project={project} onEdit={() => navigation.navigate('ProjectForm', { id })} />
  );
  const addButton = project && !isArchived(project) && (
    <ActionButton label="Add task" icon="add" onPress={() => taskSheet.open({ projectId: id })} />
  );
  return (
    <Screen
      title="Project"
      actions={menu}
      footer={addButton}
      query={project ? tasks : query}
      subject={project ? 'the tasks' : 'this project'}
    >
      <QueryContent query={query}>
        {() => (
          <ProjectContent
            project={project}
            tasks={tasks}
            navigation={navigation}
            onTaskPress={taskSheet.open}
          />
        )}
      </QueryContent>
      <TaskSheet sheet={taskSheet} />
    </Screen>
  );
}
