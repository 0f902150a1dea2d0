// Builds the release bundles, compiles them to Hermes bytecode and checks what they contain.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths.mjs';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', '__tests__'];

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = `${bundlePath}.hbc`;
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {
    byteCount: fs.statSync(bytecodePath).size,
    sources: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
  };
}

function isDevelopmentSource(source) {
  const [directory] = path.relative(ROOT_DIRECTORY, source).split(path.sep);
  return DEVELOPMENT_DIRECTORIES.includes(directory);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const { byteCount, sources } = buildBundle(platform);
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  const developmentSources = sources.filter(isDevelopmentSource);
  if (developmentSources.length) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes.`,
    );
  }
}
