import { ImportError } from './ImportError.js';

/** Runs a command's main function. A refusal or a bad argument is printed without a stack trace. */
export async function runCommand(main, usage) {
  try {
    await main();
  } catch (error) {
    if (error instanceof ImportError) console.error(error.message);
    else if (String(error.code).startsWith('ERR_PARSE_ARGS')) {
      console.error(`${error.message}\n\n${usage}`);
    } else throw error;
    process.exitCode = 1;
  }
}
