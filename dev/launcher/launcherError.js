/** A failure whose message is complete without a stack trace. */
export class LauncherError extends Error {
  name = 'LauncherError';

  constructor(message, { exitCode = 1 } = {}) {
    super(message);
    this.exitCode = exitCode;
  }
}
