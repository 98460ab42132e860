import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** The same as in `npm start`. */
const NODE_FLAGS = ['--max-old-space-size=256', '--import', 'tsx'];

/** Spawns a server on a free loopback port. Its first line of output must be JSON with `port`. */
export async function spawnServer(entryPath: string, environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, [...NODE_FLAGS, entryPath], {
    cwd: PROJECT_ROOT,
    // The parent's environment is not inherited: it may name a real model endpoint.
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const terminateChild = () => child.kill('SIGTERM');
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const [firstLine] = await Promise.race([
    once(child.stdout, 'data'),
    exitCode.then((code) => Promise.reject(new Error(`Exit code ${code}: ${output}`))),
  ]);
  return {
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    pid: child.pid,
    getOutput: () => output,
    /** Sends SIGTERM and resolves to the exit code. */
    stop: () => {
      terminateChild();
      return exitCode;
    },
  };
}

export function createHeaders(pass = '') {
  return { 'content-type': 'application/json', authorization: `Bearer ${pass}` };
}

export function postJson(url: string, body: unknown, pass?: string) {
  return fetch(url, { method: 'POST', headers: createHeaders(pass), body: JSON.stringify(body) });
}

export async function fetchSandboxPass(serverUrl: string): Promise<string> {
  const response = await postJson(`${serverUrl}/entitlement`, {
    store: 'sandbox',
    receipt: 'trial',
  });
  return (await response.json()).pass;
}
