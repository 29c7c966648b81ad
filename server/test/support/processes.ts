import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { afterAll } from 'vitest';
import { waitUntil } from './concurrency.ts';
import { createVoucherScenario } from './scenarios.ts';
import { startTestServer } from './server.ts';
import { startSmtpServer } from './smtp.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a source file in a Node process of its own. `exitCode` resolves when its output has ended. */
export function spawnScript(scriptPath, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, TZ: process.env.TZ, ...environment },
  });
  const outputLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }
  return { child, outputLines, exitCode: once(child, 'close').then(([exitCode]) => exitCode) };
}

/** Like `createClient`, over HTTP. A request that gets no response has status 0. */
export function createHttpClient(baseUrl, { headers = {} } = {}) {
  const sendRequest = async (method, url, body, extraHeaders) => {
    try {
      const response = await fetch(baseUrl + url, {
        method,
        headers: { ...headers, ...(body && { 'content-type': 'application/json' }), ...extraHeaders },
        body: body && JSON.stringify(body),
      });
      return { status: response.status, body: response.status === 204 ? '' : await response.json() };
    } catch {
      return { status: 0, body: { code: 'no_response' } };
    }
  };
  return {
    get: (url) => sendRequest('GET', url),
    post: (url, body, extraHeaders) => sendRequest('POST', url, body, extraHeaders),
  };
}

export function isOutcomeUnknown({ status }) {
  return status === 0 || status === 503;
}

/** Repeats a request, as the app's user does, until its outcome is known. */
export function retryRequest(sendRequest) {
  return waitUntil(async () => {
    const response = await sendRequest();
    return !isOutcomeUnknown(response) && response;
  });
}

/** Processes read the system clock. In this time zone it is about noon, so no test spans two days. */
function getNoonTimezone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

/**
 * One database and SMTP server for a test file, on which `startInstance` runs the production entry.
 * `server` is an in-process app on the same database, for set-up and inspection.
 */
export async function startDeployment() {
  const server = await startTestServer({ clock: { getTime: () => new Date(), setTime: () => {} } });
  const smtp = await startSmtpServer();
  const instances = [];
  const killInstances = () => Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  afterAll(async () => {
    await killInstances();
    await smtp.close();
  });

  async function startInstance(environment = {}) {
    const { DATABASE_URL, PUBLIC_URL, AUTH_SECRET, MAIL_FROM } = server.config;
    const { child, outputLines, exitCode } = spawnScript('src/main.ts', {
      DATABASE_URL,
      PUBLIC_URL,
      AUTH_SECRET,
      MAIL_FROM,
      SMTP_URL: smtp.url,
      PORT: '0',
      ...environment,
    });
    const instance = {
      outputLines,
      isRunning: () => child.exitCode === null && child.signalCode === null,
      stop(signal) {
        child.kill(signal);
        return exitCode;
      },
    };
    instances.push(instance);

    const url = await waitUntil(() => {
      if (!instance.isRunning()) throw new Error(`The server exited at start:\n${outputLines.join('\n')}`);
      return outputLines.join('\n').match(/Server listening at (http:[^"]+)/)?.[1];
    });
    return { ...instance, url, createClient: (user) => createHttpClient(url, user) };
  }

  const createScenario = (voucherFields) =>
    createVoucherScenario(server, voucherFields, { timezone: getNoonTimezone() });
  return { server, smtp, startInstance, killInstances, createScenario };
}
