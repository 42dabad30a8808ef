const FUNCTIONS_URL = 'http://127.0.0.1:5001/demo-gradeline/us-central1';
// The emulator never answers a call whose worker process failed to start.
const TIMEOUT_MS = 50_000;

/** Calls dev/functions over HTTP. Returns the result, or throws an error with the wire status. */
export async function callEmulatedFunction(name, data) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    signal: AbortSignal.timeout(TIMEOUT_MS),
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), { status: error.status });
  return result;
}
