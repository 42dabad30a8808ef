/** Settles like `promise`, or rejects with `createError()` when `timeoutMs` elapses first. */
export function withTimeout(
  promise,
  timeoutMs,
  createError = () => new Error(`no response within ${timeoutMs} ms`),
) {
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => reject(createError()), Math.max(0, timeoutMs));
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
