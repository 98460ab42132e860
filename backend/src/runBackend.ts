import type { AddressInfo } from 'node:net';
import { buildServer, type ServerOptions } from './api/buildServer';
import { warmEngines } from './domain/warmEngines';
import { logToStdout } from './log';
import { parseSettings, SettingsError, type Environment } from './settings';

async function startServer(environment: Environment, options?: ServerOptions): Promise<void> {
  const settings = parseSettings(environment);
  const server = await buildServer(settings, options);
  warmEngines();
  await server.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      logToStdout('closing', { signal });
      void server.close();
    });
  }
  logToStdout('listening', {
    port: (server.server.address() as AddressInfo).port,
    hasModel: Boolean(settings.model),
    hasAppStore: Boolean(settings.appStore),
    hasGooglePlay: Boolean(settings.googlePlay),
  });
}

/** Serves until SIGTERM or SIGINT, then finishes open requests. A failed start exits with code 1. */
export function runBackend(environment: Environment, options?: ServerOptions): void {
  startServer(environment, options).catch((error: unknown) => {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exitCode = 1;
  });
}
