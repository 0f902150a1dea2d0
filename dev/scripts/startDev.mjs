// Prepares the database, then runs the API, the worker, Metro and the browser preview until Ctrl-C.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths.mjs';

const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

function createServerCommand(name, command) {
  return {
    name,
    command: `.conda/bin/python -m ${command}`,
    cwd: SERVER_DIRECTORY,
  };
}

/** Printed last, so that the processes' start-up output does not scroll it away. */
async function printInstructionsWhenReady() {
  const urls = [
    `${PREVIEW_URL}/`,
    `http://127.0.0.1:${API_PORT}/`,
    `http://localhost:${METRO_PORT}/status`,
  ];
  while (!(await Promise.all(urls.map(url => fetch(url))).catch(() => false))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(`
  Plainlab preview: ${PREVIEW_URL}
  Test logins:      demo@example.com (invented history), new@example.com (empty)
  The sign-in code appears in this terminal.
`);
}

if (!fs.existsSync(PYTHON_PATH)) {
  console.error(
    "The server's packages are missing. Install them with:\n" +
      '  micromamba create -y -p server/.conda -f server/environment-linux-64.lock.yml',
  );
  process.exit(1);
}

const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(preparation.status ?? 1);
}

const { result } = concurrently(
  [
    createServerCommand(
      'api',
      `uvicorn dev.api:app --port ${API_PORT} --reload --reload-dir plainlab --reload-dir dev`,
    ),
    createServerCommand('worker', 'celery --quiet -A dev.worker worker --beat'),
    { name: 'metro', command: `react-native start --port ${METRO_PORT}` },
    {
      name: 'preview',
      command: `vite -c dev/vite.config.mjs --port ${PREVIEW_PORT} --strictPort`,
      env: { PLAINLAB_API_URL: `http://127.0.0.1:${API_PORT}` },
    },
  ],
  {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  },
);
result.catch(() => {
  process.exitCode = 1;
});
printInstructionsWhenReady();
