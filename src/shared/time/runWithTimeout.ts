/** Rejects after `timeoutMs`, for a native call that has no timeout. The call is not cancelled. */
export function runWithTimeout<Result>(
  operationName: string,
  timeoutMs: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const result = operation();
    const timer = setTimeout(
      () => reject(new Error(`The ${operationName} timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
