/** Resolves to `undefined` if `promise` is still pending after `timeoutMs`. */
export function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
