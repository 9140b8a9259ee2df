/** Runs `task` after every earlier task has settled. */
export type TaskQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
