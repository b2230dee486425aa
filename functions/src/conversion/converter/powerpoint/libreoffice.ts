import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '@deckroam/domain';

import { writeProfile } from './libreoffice-profile';

const TIMEOUT_MS = 300_000;
const MAXIMUM_OUTPUT_LENGTH = 500;

interface ExportRequest {
  inputPath: string;
  /** Naming the filter stops LibreOffice from opening the file as another format. */
  importFilter: string;
  includesHiddenSlides: boolean;
  /** Receives the profile, the temporary files and the PDF. */
  workingDirectory: string;
  signal?: AbortSignal;
}

/** Exports one page for each slide, and returns the path of the PDF. */
export async function exportPdf(request: ExportRequest): Promise<string> {
  const { inputPath, importFilter, includesHiddenSlides, workingDirectory, signal } = request;
  const exportOptions = {
    ExportHiddenSlides: { type: 'boolean', value: String(includesHiddenSlides) },
  };
  const profileDirectory = join(workingDirectory, 'profile');
  await writeProfile(profileDirectory);
  const { exitStatus, errorOutput } = await runSoffice(
    [
      `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`,
      '--headless',
      '--norestore',
      `--infilter=${importFilter}`,
      ...[
        '--convert-to',
        `pdf:impress_pdf_Export:${JSON.stringify(exportOptions)}`,
        '--outdir',
        workingDirectory,
        inputPath,
      ],
    ],
    workingDirectory,
    signal,
  );

  const pdfPath = join(workingDirectory, `${parse(inputPath).name}.pdf`);
  if (exitStatus !== 0) {
    throw new AppError(
      'conversion-failed',
      `LibreOffice exited with ${exitStatus}: ${errorOutput}`,
    );
  }
  // soffice also exits with 0 when it cannot load the file.
  if (!existsSync(pdfPath)) {
    throw new AppError('file-damaged', `LibreOffice wrote no PDF: ${errorOutput}`);
  }
  return pdfPath;
}

async function runSoffice(args: string[], workingDirectory: string, signal?: AbortSignal) {
  signal?.throwIfAborted();
  const executable = process.env.SOFFICE_PATH || 'soffice';
  const child = spawn(executable, args, {
    // soffice starts soffice.bin, so a timeout must end a whole process group.
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
    // The function's environment holds secrets.
    env: {
      PATH: process.env.PATH,
      LANG: 'C.UTF-8',
      HOME: workingDirectory,
      TMPDIR: workingDirectory,
    },
  });
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
    errorOutput = (errorOutput + chunk).slice(-MAXIMUM_OUTPUT_LENGTH);
  });

  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const [exitCode, exitSignal] = await once(child, 'close', {
      signal: AbortSignal.any(signal ? [signal, timeoutSignal] : [timeoutSignal]),
    });
    return {
      exitStatus: (exitCode ?? exitSignal) as number | string,
      errorOutput: errorOutput.replace(/^.*javaldx.*$/gm, '').trim(),
    };
  } catch (cause) {
    if (child.pid === undefined) {
      const message = `LibreOffice is not installed, or SOFFICE_PATH is wrong: ${String(cause)}`;
      throw new AppError('conversion-unavailable', message, { cause });
    }
    process.kill(-child.pid, 'SIGKILL');
    await once(child, 'close');
    if (!timeoutSignal.aborted) throw cause;
    throw new AppError('conversion-timeout', `LibreOffice exceeded ${TIMEOUT_MS} ms`, { cause });
  }
}
