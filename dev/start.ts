// Starts the backend and Metro together, and stops both when either exits.
// With --lan both listen on the local network, so that a phone can reach them.
import { spawn } from 'node:child_process';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const isLan = process.argv.includes('--lan');
const backendPort = process.env.BACKEND_PORT ?? '8787';

const backend = spawn(process.execPath, ['--import', 'tsx', 'backend.ts'], {
  cwd: __dirname,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, PORT: backendPort, HOST: isLan ? '0.0.0.0' : '127.0.0.1' },
});

const metro = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--port', '8081', isLan ? '--lan' : '--localhost'],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_BACKEND_PORT: backendPort,
      // Headless mode skips the DevTools download but also hides the QR code.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
  },
);

function stopServers(): void {
  backend.kill();
  metro.kill();
}

for (const server of [backend, metro]) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);
