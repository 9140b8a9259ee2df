export type TaskQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in call order. A rejection reaches its caller and does not stop later tasks. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
