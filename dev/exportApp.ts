import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

type Platform = 'web' | 'android' | 'ios';

const PROJECT_ROOT = path.join(__dirname, '..');

/** Makes a production export of an Expo project, given relative to the root, and returns its directory. */
export function exportApp(
  projectPath: string,
  platform: Platform,
  environment: Record<string, string> = {},
): string {
  const projectDirectory = path.join(PROJECT_ROOT, projectPath);
  const outputDirectory = path.join(projectDirectory, 'dist', platform);
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
      ...bytecodeFlags,
    ],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, ...environment },
    },
  );
  return outputDirectory;
}

/** Exports the release entry for checks and benchmarks, which send no request to its backend. */
export function exportRelease(platform: Platform): string {
  return exportApp('frontend', platform, { EXPO_PUBLIC_BACKEND_URL: 'http://127.0.0.1:8792' });
}
