import { HttpsError, onCall } from 'firebase-functions/https';
import * as v from 'valibot';

const RUNTIME_OPTIONS = {
  region: 'us-central1',
  memory: '512MiB',
  concurrency: 40,
  maxInstances: 20,
  timeoutSeconds: 30,
};

function parseArguments(schema, data) {
  const { success, output, issues } = v.safeParse(schema, data, { abortEarly: true });
  if (success) return output;

  const [issue] = issues;
  throw new HttpsError('invalid-argument', `${v.getDotPath(issue) ?? 'data'} ${issue.message}`);
}

/** Returns a callable that validates its data against schema and runs handler(context, request). */
export function createCallable(context, schema, handler, runtimeOptions = {}) {
  return onCall({ ...RUNTIME_OPTIONS, ...runtimeOptions }, async ({ data }) => {
    const request = parseArguments(schema, data);
    try {
      return await handler(context, request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The SDK would log the error as it is, and Firestore errors quote document paths.
      const stack = String(error.stack).replaceAll(request.installId, '<installId>');
      context.logger.error(`${handler.name} failed: ${stack}`);
      throw new HttpsError('internal', 'INTERNAL');
    }
  });
}
