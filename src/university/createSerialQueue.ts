export type SerialQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time. A rejection reaches only the caller that queued the task. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
