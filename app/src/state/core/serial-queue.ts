export interface SerialQueue {
  /** Starts `task` once every earlier task has settled, and returns its result. */
  enqueueTask<Value>(task: () => Promise<Value>): Promise<Value>;
}

/** For one queue per store, use `atom(createSerialQueue)`. */
export function createSerialQueue(): SerialQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastResult.then(task, task);
      lastResult = result;
      return result;
    },
  };
}
