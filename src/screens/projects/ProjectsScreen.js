import { useCallback, useState } from 'react';

import { POLL_INTERVAL_MS } from '../../api';
import {
  FilterChips,
  IconButton,
  NoResultsView,
  RecordList,
  Screen,
  SearchField,
  StateView,
} from '../../components';
import { useMemberNames } from '../../features/member';
import { isArchived, PROJECT_STATUS_BADGES, ProjectCard, useProjects } from '../../features/project';
import { matchesSearch } from '../../lib/search';
import { useSearch } from '../../lib/useSearch';
import { useSession, useToday } from '../../runtime';

const FILTERS = [
  { value: 'all', label: 'All' },
  ...Object.entries(PROJECT_STATUS_BADGES).map(([value, { label }]) => ({ value, label })),
];

const filterByStatus = (projects, filter) =>
  projects.filter((project) => (filter === 'all' ? !isArchived(project) : project.status === filter));

function NoProjectsView({ canManage, onCreate }) {
  if (!canManage)
    return <StateView icon="briefcase" title="No projects yet" text="Your manager adds them here." />;
  return (
    <StateView
      icon="briefcase"
      title="No projects yet — add one"
      text="A project holds the tasks, people and deadline of one job."
      action={{ label: 'Create first project', icon: 'add', onPress: onCreate }}
    />
  );
}

function NoMatchView({ term, filter, onClearSearch, onFilterChange }) {
  if (term) return <NoResultsView term={term} onClear={onClearSearch} />;
  if (filter !== 'all')
    return <NoResultsView text="No project has this status." onClear={() => onFilterChange('all')} />;
  return (
    <StateView
      isNeutral
      icon="archive"
      title="Every project is archived"
      text="They keep their tasks and history."
      action={{ label: 'Show archived', onPress: () => onFilterChange('archived') }}
    />
  );
}

export function ProjectsScreen({ navigation }) {
  const { canManage } = useSession();
  const today = useToday();
  const getMemberName = useMemberNames();
  const projects = useProjects({ pollInterval: POLL_INTERVAL_MS });
  const search = useSearch();
  const [isSearching, setIsSearching] = useState(false);
  const [filter, setFilter] = useState('all');
  const hasProjects = projects.items?.length > 0;
  const searchResults = projects.items?.filter(({ name, customerName }) =>
    matchesSearch(search.term, [name, customerName]),
  );

  const openForm = () => navigation.navigate('ProjectForm');
  const openProject = useCallback((id) => navigation.navigate('ProjectDetail', { id }), [navigation]);
  const renderProject = useCallback(
    (project) => (
      <ProjectCard project={project} today={today} getMemberName={getMemberName} onPress={openProject} />
    ),
    [getMemberName, openProject, today],
  );

  function toggleSearch() {
    search.clear();
    setIsSearching(!isSearching);
  }

  const actions = hasProjects && (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={isSearching ? 'Close search' : 'Search projects'}
        onPress={toggleSearch}
      />
      {canManage && <IconButton variant="primary" icon="add" label="New project" onPress={openForm} />}
    </>
  );
  const header = hasProjects && (
    <>
      {isSearching && <SearchField search={search} placeholder="Search project or customer" autoFocus />}
      <FilterChips
        options={FILTERS.map((option) => ({
          ...option,
          count: filterByStatus(searchResults, option.value).length,
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const empty = hasProjects ? (
    <NoMatchView term={search.term} filter={filter} onClearSearch={search.clear} onFilterChange={setFilter} />
  ) : (
    <NoProjectsView canManage={canManage} onCreate={openForm} />
  );
  return (
    <Screen title="Projects" kind="tab" actions={actions} header={header} query={projects} subject="projects">
      <RecordList
        list={projects}
        items={searchResults && filterByStatus(searchResults, filter)}
        renderItem={renderProject}
        empty={empty}
      />
    </Screen>
  );
}
