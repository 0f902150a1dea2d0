// Prepares the database, then runs the API, the worker, Metro and the browser preview until Ctrl-C.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import concurrently from 'concurrently';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths.mjs';

const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
const METRO_PORT = process.env.METRO_PORT ?? '8081';

function createServerCommand(name, command) {
  return {
    name,
    command: `.conda/bin/python -m ${command}`,
    cwd: SERVER_DIRECTORY,
  };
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

console.log(`\nPlainlab preview: http://localhost:${PREVIEW_PORT}\n`);

const { result } = concurrently(
  [
    createServerCommand(
      'api',
      `uvicorn dev.api:app --port ${API_PORT} --reload --reload-dir plainlab --reload-dir dev`,
    ),
    createServerCommand('worker', 'celery -A dev.worker worker --beat'),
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
