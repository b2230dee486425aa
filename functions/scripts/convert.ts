import { AppError, getUserMessage } from '@deckroam/domain';

import { resolveCallerPath } from './caller-path';
import { convertDocument } from '../src/conversion/converter/convert-document';

const [inputPath, outputDirectory, ...extraArguments] = process.argv.slice(2);
if (!inputPath || !outputDirectory || extraArguments.length > 0) {
  console.error('Usage: npm run convert -- FILE OUTPUT_DIRECTORY');
  process.exit(1);
}

try {
  const { warnings, pages } = await convertDocument({
    inputPath: resolveCallerPath(inputPath),
    outputDirectory: resolveCallerPath(outputDirectory),
  });
  console.log(
    JSON.stringify({ status: 'ready', error: null, warnings, pageCount: pages.length, pages }),
  );
} catch (cause) {
  if (!(cause instanceof AppError)) throw cause;
  const error = `${getUserMessage(cause.code)} (${cause.code}: ${cause.message})`;
  console.log(JSON.stringify({ status: 'failed', error, warnings: [], pageCount: 0, pages: [] }));
  process.exitCode = 1;
}
