import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

function createFileServer(rootDirectory) {
  return createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const filePath = path.join(rootDirectory, pathname === '/' ? 'index.html' : pathname);
    try {
      const body = await readFile(filePath);
      response
        .writeHead(200, {
          'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
        })
        .end(body);
    } catch {
      response.writeHead(404).end();
    }
  });
}

/**
 * Builds the dev app for the browser and serves it on loopback. `mode` is 'production' or
 * 'development'. Resolves to `{ url, stopAppServer }`.
 */
export async function serveApp(mode) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'gradeline-web-'));
  const modeArguments = mode === 'development' ? ['--dev', '--no-minify'] : [];
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, ...modeArguments],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: mode, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = createFileServer(outputDirectory).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stopAppServer() {
    server.close();
    await rm(outputDirectory, { recursive: true });
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stopAppServer };
}

/**
 * Serves the production-mode build and sets GRADELINE_APP_URL. If that variable is already set, as
 * to the address of `npm run dev`, nothing is built. Resolves to an async function that stops it.
 */
export async function startAppServer() {
  if (process.env.GRADELINE_APP_URL) return async () => {};
  const { url, stopAppServer } = await serveApp('production');
  process.env.GRADELINE_APP_URL = url;
  return stopAppServer;
}
