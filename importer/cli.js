import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SingleBar } from 'cli-progress';

import { ImportError } from './ImportError.js';
import { formatSummary } from './formatSummary.js';
import { importSchool } from './importSchool.js';
import { BUILT_IN_PROFILE_IDS } from './profiles/index.js';
import { runCommand } from './runCommand.js';

const EMULATOR_PROJECT_ID = 'demo-gradeline';

const USAGE = `Usage: npm run import -- <records_directory> [options]

  --profile <id or file>  Default: school.json in the records directory.
                          Built in: ${BUILT_IN_PROFILE_IDS.join(', ')}
  --project <id>          Firebase project. With FIRESTORE_EMULATOR_HOST set, the default is ${EMULATOR_PROJECT_ID}.
  --dry-run               Write nothing to the database. Needs no database without --project.
  --output <file>         Save what clients can read as JSON.
  --allow-shrink          Accept a term that has over 20% fewer students than the stored one.
  --help`;

const OPTIONS = {
  profile: { type: 'string' },
  project: { type: 'string' },
  'dry-run': { type: 'boolean', default: false },
  output: { type: 'string' },
  'allow-shrink': { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
};

/** Returns the project to connect to, or null for a dry run without a database. */
function resolveProjectId(options) {
  if (options.project) return options.project;
  if (options['dry-run']) return null;
  if (process.env.FIRESTORE_EMULATOR_HOST) return EMULATOR_PROJECT_ID;
  throw new ImportError(
    'Writing to a real project needs --project <id>. Otherwise pass --dry-run, or set FIRESTORE_EMULATOR_HOST.',
  );
}

// The Admin SDK is loaded on demand because it takes longer to load than a small dry run takes.
async function connectFirestore(projectId) {
  const { initializeApp } = await import('firebase-admin/app');
  const { getFirestore } = await import('firebase-admin/firestore');
  return getFirestore(initializeApp({ projectId }));
}

async function importWithProgressBar(parameters) {
  const bar = new SingleBar({ format: '{bar} {stage} {value}/{total}', clearOnComplete: true });
  bar.start(1, 0, { stage: 'Starting' });
  const onProgress = ({ stage, completed, total }) => {
    bar.setTotal(total);
    bar.update(completed, { stage });
  };
  try {
    return await importSchool({ ...parameters, onProgress });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw new ImportError(['The import stopped. Nothing was written.', ...error.problems]);
  } finally {
    bar.stop();
  }
}

async function writeCatalog(outputPath, catalog) {
  try {
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, `${JSON.stringify(catalog)}\n`);
  } catch (error) {
    throw new ImportError(`Cannot write --output "${outputPath}": ${error.code}`);
  }
}

async function main() {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (options.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new ImportError(USAGE);

  const projectId = resolveProjectId(options);
  const result = await importWithProgressBar({
    recordsDirectory: positionals[0],
    profile: options.profile,
    firestore: projectId && (await connectFirestore(projectId)),
    isDryRun: options['dry-run'],
    allowShrink: options['allow-shrink'],
  });
  console.log(formatSummary(result));
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  const target = `project ${projectId}${emulatorHost ? ` on the emulator at ${emulatorHost}` : ''}`;
  console.log(options['dry-run'] ? '\nDry run: no database was changed.' : `\nLoaded ${target}.`);
  if (options.output) await writeCatalog(options.output, result.catalog);
}

await runCommand(main, USAGE);
