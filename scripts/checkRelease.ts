// Builds what ships, and checks its size and that it holds nothing from development or tests.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_SIZE_BYTES = 10_000_000;

function checkBundle(platform: string): void {
  const outputDirectory = join('dist', platform);
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...bytecodeOptions,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(outputDirectory, path))
    .filter((path) => statSync(path).isFile());
  const sources = paths
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources);
  assert(
    sources.includes('/src/AppRoot.tsx'),
    `${platform} source map does not list the app's sources`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./.test(source)),
    [],
    `${platform} bundle holds development code`,
  );

  const sizeBytes = paths
    .filter((path) => !path.endsWith('.map'))
    .reduce((total, path) => total + statSync(path).size, 0);
  console.log(`${platform} bundle with assets: ${(sizeBytes / 1_000_000).toFixed(1)} MB`);
  assert(
    sizeBytes <= MAX_BUNDLE_SIZE_BYTES,
    `${platform} bundle exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`,
  );
}

function checkServerBinary(): void {
  const packages = execFileSync('go', ['-C', 'server', 'list', '-deps', './cmd/pawhail'], {
    encoding: 'utf8',
  }).split('\n');
  assert.deepEqual(
    packages.filter((name) => /^pawhail\/server\/(dev|test|bench)|miniredis/.test(name)),
    [],
    'server binary holds development code',
  );
}

checkServerBinary();
checkBundle('ios');
checkBundle('android');
