/** Settles like `operation`, or rejects after `timeoutMs` and then calls `onTimeout`. */
export function waitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  onTimeout?: () => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Timed out after ${timeoutMs} ms`));
      onTimeout?.();
    }, timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
