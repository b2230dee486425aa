import { isCommandExiting, printError } from '@deckroam/dev/process/command';

/** Runs every suite in order, also after a failure, and returns the names of those that failed. */
export async function runSuites(suites: Record<string, () => Promise<void>>): Promise<string[]> {
  const failedNames: string[] = [];
  const summaryLines: string[] = [];
  for (const [name, runSuite] of Object.entries(suites)) {
    if (isCommandExiting()) break;
    console.log(`\n=== ${name} ===`);
    const startTime = Date.now();
    await runSuite().catch((error: unknown) => {
      printError(error);
      failedNames.push(name);
    });
    const status = failedNames.includes(name) ? 'FAILED' : 'passed';
    summaryLines.push(`${status}  ${name} (${Math.round((Date.now() - startTime) / 1000)} s)`);
  }
  console.log(`\n${summaryLines.join('\n')}`);
  return failedNames;
}
