import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

// Regenerates the OpenAPI file, the API types and the migrations, and fails if any of them changes.

function readGeneratedFiles(): Map<string, string> {
  const migrationPaths = readdirSync('server/migrations')
    .filter((name) => name.endsWith('.sql'))
    .map((name) => `server/migrations/${name}`);
  return new Map(
    ['server/openapi.json', 'types/api.ts', ...migrationPaths].map((path) => [
      path,
      readFileSync(path, 'utf8'),
    ]),
  );
}

const previousContents = readGeneratedFiles();
execSync('npm run generate:api && npm run generate:migration --prefix server', {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => previousContents.get(path) !== content)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(`These generated files were out of date and have been rewritten: ${stalePaths.join(', ')}`);
  process.exit(1);
}
console.log('The OpenAPI file, the API types and the migrations are current.');
