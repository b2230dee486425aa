import { getRepositoryPath } from '../paths';
import type { Program } from './subprocess';

/** Describes a run of the Expo CLI that needs no network and opens no browser. */
export function createExpoProgram(
  projectPath: string,
  args: string[],
  env: Record<string, string> = {},
): Program {
  return {
    name: 'Expo',
    command: 'expo',
    args,
    cwd: getRepositoryPath(projectPath),
    env: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  };
}
