import { getProjectTone } from '../../project';

/** A site has no colour of its own, so it gets one in the way a project does. */
export const getGroupTone = (group) => (group.id ? getProjectTone(group.id) : 'neutral');

export const countPeople = ({ presentCount, absentCount }) => presentCount + absentCount;

/** What follows the number of people present: "of 15 scheduled". */
export function describeExpectedCount(onSite) {
  if (onSite.scheduledCount === 0) return 'clocked in';
  const totalCount = countPeople(onSite);
  return `of ${totalCount} ${totalCount === onSite.scheduledCount ? 'scheduled' : 'expected'}`;
}
