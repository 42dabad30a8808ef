/** Settles like promise, or rejects with createError() when timeoutMs elapses first. */
export function withTimeout(promise, timeoutMs, createError) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(createError()), Math.max(0, timeoutMs));
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
