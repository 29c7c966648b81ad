import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

// Builds what ships, and checks that it holds no development code and stays within its size.

const MAX_BYTECODE_BYTES = 6_000_000;
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_PATH = /^\/?(server\/)?(dev|test|e2e|bench)\//;
const PRODUCTION_ENVIRONMENT = { APP_ENV: 'production', API_URL: 'https://api.example.com' };

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

function runCommand(command: string, environment: Record<string, string> = {}): void {
  execSync(command, { env: { ...process.env, ...environment }, stdio: ['ignore', 'ignore', 'inherit'] });
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function checkProductionBundles(): void {
  runCommand(
    'npx expo export --platform ios --platform android --source-maps --output-dir dist/production',
    PRODUCTION_ENVIRONMENT,
  );
  for (const [platform, { bundle, assets }] of Object.entries(
    readJson<ExportMetadata>('dist/production/metadata.json').fileMetadata,
  )) {
    const bundlePath = path.join('dist/production', bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const byteCount = statSync(bundlePath).size;
    const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
    console.log(
      `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules, ${fontCount} fonts`,
    );

    assert(
      sources.includes('/bootstrap/createApp.tsx'),
      `${platform}: the source map's paths are not relative to the root`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_PATH.test(source)),
      [],
      `${platform}: development code is in the bundle`,
    );
    assert(byteCount < MAX_BYTECODE_BYTES, `${platform}: the bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
    assert.equal(
      fontCount,
      EXPECTED_FONT_COUNT,
      `${platform}: expected only four Poppins weights and Ionicons`,
    );
  }
}

function checkServerBuild(): void {
  rmSync('server/dist', { recursive: true, force: true });
  runCommand('npm run build --prefix server');
  const filePaths = readdirSync('server/dist', { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.js'),
  );
  const developmentFilePaths = filePaths.filter(
    (filePath) =>
      DEVELOPMENT_PATH.test(filePath) ||
      /from '[./]+\/(dev|test|bench)\//.test(readFileSync(path.join('server/dist', filePath), 'utf8')),
  );
  assert.deepEqual(developmentFilePaths, [], 'server: development code is in the build');
  console.log(`server: ${filePaths.length} files`);
}

checkProductionBundles();
checkServerBuild();
runCommand('npx expo export --platform android --output-dir dist-android dev');
rmSync('dev/dist-android', { recursive: true });
console.log('The development entry bundles for Android.');
