type Serializer = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs each task after the earlier ones have settled. */
export function createSerializer(): Serializer {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
