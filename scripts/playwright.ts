import { startHttpServer } from '@deckroam/dev/http-server';
import { createTemporaryDirectory, registerCleanup } from '@deckroam/dev/process/command';
import { createExpoProgram } from '@deckroam/dev/process/expo';
import { runProgram } from '@deckroam/dev/process/subprocess';
import express from 'express';

/** Builds a production web export of the preview and serves it as a single-page app. */
export async function startPreviewServer(port: number): Promise<void> {
  const outputDirectory = await createTemporaryDirectory();
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await runProgram(createExpoProgram('dev/preview', args));

  const app = express();
  app.use(express.static(outputDirectory));
  app.get('/*route', (_request, response) => {
    response.sendFile('index.html', { root: outputDirectory });
  });
  registerCleanup((await startHttpServer(app, port)).stop);
}

export function runPlaywright(project: string, basePort: number, args: string[]): Promise<void> {
  return runProgram({
    name: `Playwright (${project})`,
    command: 'playwright',
    args: ['test', '--config=e2e/playwright.config.ts', `--project=${project}`, ...args],
    env: { DECKROAM_BASE_PORT: String(basePort) },
  });
}
