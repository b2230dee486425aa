import { readdir, readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';

import { getRepositoryPath, ROOT_DIRECTORY } from '@deckroam/dev/paths';
import { CommandError, createTemporaryDirectory, runCommand } from '@deckroam/dev/process/command';
import { createExpoProgram } from '@deckroam/dev/process/expo';
import { runProgram } from '@deckroam/dev/process/subprocess';
import { bundleFunctions } from '@deckroam/functions/scripts/bundle-functions';

import { listDevelopmentInputs } from './development-inputs';

const PLATFORMS = ['ios', 'android'];

function assertProductionInputs(bundleName: string, entryPath: string, inputPaths: string[]): void {
  // Confirms that the paths have the form that listDevelopmentInputs expects.
  if (!inputPaths.includes(entryPath)) {
    throw new CommandError(`The inputs of the ${bundleName} bundle do not list ${entryPath}.`);
  }
  const developmentInputs = listDevelopmentInputs(inputPaths);
  if (developmentInputs.length > 0) {
    throw new CommandError(`The ${bundleName} bundle contains ${developmentInputs.join(', ')}.`);
  }
  console.log(`${bundleName}: ${inputPaths.length} inputs, none from dev/ or e2e/`);
}

async function listSourceMapInputs(bundleDirectory: string): Promise<string[]> {
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(
    mapNames.map((name) => readFile(join(bundleDirectory, name), 'utf8')),
  );
  return maps.flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources);
}

async function buildFunctions(): Promise<void> {
  const entryPath = 'functions/src/index.ts';
  const { inputPaths } = await bundleFunctions({
    entryPoint: getRepositoryPath(entryPath),
    outputDirectory: getRepositoryPath('functions/dist'),
  });
  const relativePaths = inputPaths.map((path) => relative(ROOT_DIRECTORY, resolve(path)));
  assertProductionInputs('functions', entryPath, relativePaths);
}

async function buildPhoneBundles(): Promise<void> {
  const args = ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  // Metro's cache, in TMPDIR, would keep the EXPO_PUBLIC_ values of an earlier build.
  await runProgram(createExpoProgram('mobile', args, { TMPDIR: await createTemporaryDirectory() }));

  for (const platform of PLATFORMS) {
    const bundleDirectory = getRepositoryPath(`mobile/dist/_expo/static/js/${platform}`);
    const inputPaths = await listSourceMapInputs(bundleDirectory);
    assertProductionInputs(platform, '/mobile/index.tsx', inputPaths);
  }
}

runCommand(async () => {
  await buildFunctions();
  await buildPhoneBundles();
});
