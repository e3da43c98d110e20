/** @typedef {import('../../../api/schema').components['schemas']['Project']} Project */
/** @typedef {import('../../../api/schema').components['schemas']['Task']} Task */

export const PROJECT_RESOURCE = { entity: 'project', path: '/projects' };
export const TASK_RESOURCE = { entity: 'task', path: '/tasks' };
