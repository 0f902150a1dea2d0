// Playwright's global set-up: the API, a worker and a build of the preview, isolated from any other run.
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { build, preview } from 'vite';
import {
  CACHE_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../../dev/scripts/paths.mjs';

const DEFAULT_DATABASE_URL =
  'postgresql://postgres:postgres@localhost:5432/plainlab';
const LOG_PATH = path.join(CACHE_DIRECTORY, 'e2e-server.log');
const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function createServerEnvironment(runName, runDirectory) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = runName;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: runName,
    FILE_DIRECTORY: path.join(runDirectory, 'files'),
    // Every test signs in from the same address.
    SIGN_IN_LIMIT_PER_CLIENT: '10000 per hour',
  };
}

function runModule(moduleName, env) {
  return promisify(execFile)(PYTHON_PATH, ['-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    env,
  });
}

/** Returns a function that stops the process and its children. */
function startModule(command, env) {
  const logFile = fs.openSync(LOG_PATH, 'a');
  const child = spawn(PYTHON_PATH, ['-m', ...command.split(' ')], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit');
  return async () => {
    child.kill('SIGTERM');
    await exit;
  };
}

async function waitForApi(apiUrl) {
  await expect(
    () => fetch(apiUrl),
    `The API did not start; see ${LOG_PATH}`,
  ).toPass({
    timeout: STARTUP_TIMEOUT_MS,
    intervals: [250],
  });
}

async function startStack(cleanups) {
  const runName = `plainlab_e2e_${randomUUID().slice(0, 8)}`;
  const runDirectory = path.join(CACHE_DIRECTORY, runName);
  const env = createServerEnvironment(runName, runDirectory);
  const apiPort = await findFreePort();
  const previewPort = await findFreePort();
  process.env.PLAINLAB_API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.PLAINLAB_PREVIEW_URL = `http://localhost:${previewPort}`;
  fs.mkdirSync(runDirectory, { recursive: true });
  fs.writeFileSync(LOG_PATH, '');
  cleanups.push(() => fs.rmSync(runDirectory, { recursive: true }));

  cleanups.push(() => runModule('dev.drop', env));
  await runModule('dev.prepare', env);
  cleanups.push(
    startModule(
      `uvicorn dev.api:app --port ${apiPort} --timeout-graceful-shutdown 1`,
      env,
    ),
    startModule('celery -A dev.worker worker --beat --concurrency 2', env),
  );

  const viteConfig = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mjs'),
    build: { outDir: path.join(runDirectory, 'preview') },
    preview: { port: previewPort, strictPort: true },
  };
  await build({ ...viteConfig, logLevel: 'error' });
  const previewServer = await preview({ ...viteConfig, logLevel: 'silent' });
  cleanups.push(() => previewServer.close());
  await waitForApi(process.env.PLAINLAB_API_URL);
}

export default async function setUp() {
  const cleanups = [];
  async function tearDown() {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }
  try {
    await startStack(cleanups);
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
