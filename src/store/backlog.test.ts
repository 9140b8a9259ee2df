import { Backlog } from './backlog';

beforeEach(() => jest.useFakeTimers());

function createBacklog(...taskNames: string[]) {
  const backlog = new Backlog();
  const completedNames: string[] = [];
  const createTask = (name: string) => () => {
    completedNames.push(name);
    jest.setSystemTime(Date.now() + 5);
  };
  taskNames.forEach((name) => backlog.defer(createTask(name)));
  return { backlog, completedNames, createTask };
}

it('runs a task at once when nothing is deferred', () => {
  const { backlog, completedNames, createTask } = createBacklog();

  backlog.runInOrder(createTask('a'));

  expect(completedNames).toEqual(['a']);
});

it('runs a task after the deferred tasks', () => {
  const { backlog, completedNames, createTask } = createBacklog('a', 'b');

  backlog.runInOrder(createTask('c'));
  backlog.flush();

  expect(completedNames).toEqual(['a', 'b', 'c']);
});

it('yields when a slice has used its time', () => {
  const { backlog, completedNames } = createBacklog('a', 'b', 'c');

  void backlog.flushInBackground();

  expect(completedNames).toEqual(['a', 'b']);
});

it('runs no extra slice for a second caller', () => {
  const { backlog, completedNames } = createBacklog('a', 'b', 'c');

  void backlog.flushInBackground();
  void backlog.flushInBackground();

  expect(completedNames).toEqual(['a', 'b']);
});

it('runs each task once when a reader flushes between two slices', async () => {
  const { backlog, completedNames } = createBacklog('a', 'b', 'c', 'd');
  const flushed = backlog.flushInBackground();

  backlog.flush();
  await jest.runAllTimersAsync();
  await flushed;

  expect(completedNames).toEqual(['a', 'b', 'c', 'd']);
});
