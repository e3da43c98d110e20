import { buildProgressPatches } from './progress';

const PROJECT = { id: 'project-1', taskCount: 3, doneTaskCount: 1 };
const OPEN_TASK = { status: 'doing' };
const DONE_TASK = { status: 'done' };

test.each([
  ['finishing', OPEN_TASK, DONE_TASK, { taskCount: 3, doneTaskCount: 2, progress: 66 }],
  ['reopening', DONE_TASK, OPEN_TASK, { taskCount: 3, doneTaskCount: 0, progress: 0 }],
  ['adding', null, OPEN_TASK, { taskCount: 4, doneTaskCount: 1, progress: 25 }],
  ['deleting', OPEN_TASK, null, { taskCount: 2, doneTaskCount: 1, progress: 50 }],
])('%s a task updates the counts and rounds the progress down', (_, before, after, expected) => {
  expect(buildProgressPatches(PROJECT, before, after)).toEqual([
    { entity: 'project', id: PROJECT.id, values: expected },
  ]);
});

test('starting a task leaves the project alone', () => {
  expect(buildProgressPatches(PROJECT, { status: 'todo' }, OPEN_TASK)).toEqual([]);
});
