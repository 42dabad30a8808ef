const FUNCTIONS_URL = 'http://127.0.0.1:5001/demo-gradeline/us-central1';

/** Calls dev/functions over HTTP. Returns the result, or throws an error with the wire status. */
export async function callEmulatedFunction(name, data) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), { status: error.status });
  return result;
}
