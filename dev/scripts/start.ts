import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { FAKE_SIGN_IN_CODE } from '../fake-api/routes/auth';

// Starts the server's development entry, then Expo, which keeps the terminal for its key commands.

/** The server's last line of start-up output begins with this. */
const READY_LINE_PREFIX = 'Test logins';

async function startServer(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error("The server's packages are missing. Run: npm ci --prefix server");
    process.exit(1);
  }
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => server.kill());
  await new Promise<void>((resolve) => {
    createInterface(server.stdout).on('line', (line) => {
      console.log(line);
      if (line.startsWith(READY_LINE_PREFIX)) resolve();
    });
  });
}

async function startDevelopment(): Promise<void> {
  const [firstArgument, ...otherArguments] = process.argv.slice(2);
  const isFakeApi = firstArgument === '--fake-api';
  if (isFakeApi)
    console.log(
      `Fake API: sign in as marina@, helena@ or caio@example.com with the code ${FAKE_SIGN_IN_CODE}.`,
    );
  else await startServer();

  const expoArguments = isFakeApi ? otherArguments : process.argv.slice(2);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...expoArguments],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_USE_FAKE_API: String(isFakeApi),
        EXPO_PUBLIC_API_PORT: process.env.PORT ?? '3000',
      },
    },
  );
  process.on('exit', () => expo.kill());
  process.on('SIGTERM', () => process.exit());
  const [exitCode] = await once(expo, 'exit');
  process.exit(Number(exitCode));
}

void startDevelopment();
