import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import { AppError } from '@deckroam/domain';
import pLimit from 'p-limit';

import type { OpenResult, RenderedPage, WorkerData, WorkerRequest } from './messages';

const WORKER_URL = new URL('./render-worker.mjs', import.meta.url);

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

let pdfiumModule: WebAssembly.Module | undefined;

/** All workers and conversions share one module, and so the code that V8 has optimised in it. */
function getPdfiumModule(): WebAssembly.Module {
  return (pdfiumModule ??= new WebAssembly.Module(
    readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')),
  ));
}

/** A worker thread with one PDF open in its own PDFium instance. Calls run in order. */
export class Renderer {
  private readonly worker: Worker;
  private readonly signal: AbortSignal;
  private readonly runExclusively = pLimit(1);

  constructor(inputPath: string, signal: AbortSignal) {
    const failure = new AbortController();
    this.signal = AbortSignal.any([signal, failure.signal]);
    const workerData: WorkerData = { inputPath, pdfiumModule: getPdfiumModule() };
    this.worker = new Worker(WORKER_URL, { workerData, execArgv: [] })
      .on('error', (error) => failure.abort(error))
      .on('exit', (exitCode) => failure.abort(new Error(`worker exited with code ${exitCode}`)));
  }

  async openDocument(): Promise<{ pageCount: number; isRepaired: boolean }> {
    const result = await this.sendRequest<OpenResult>({ type: 'open' });
    if (result.isOpen) return result;
    const message = `PDFium could not open the file: error code ${result.pdfiumErrorCode}`;
    if ([FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(result.pdfiumErrorCode)) {
      throw new AppError('file-password-protected', `${message} (password required)`);
    }
    throw new AppError('file-damaged', `${message} (invalid PDF structure)`);
  }

  async renderPage(pageIndex: number): Promise<RenderedPage> {
    const page = await this.runExclusively(() =>
      this.sendRequest<RenderedPage | null>({ type: 'render', pageIndex }),
    );
    if (!page) throw new AppError('file-damaged', `PDFium could not load pageIndex ${pageIndex}`);
    return page;
  }

  async terminateWorker(): Promise<void> {
    await this.worker.terminate();
  }

  private async sendRequest<Reply>(request: WorkerRequest): Promise<Reply> {
    this.worker.postMessage(request);
    try {
      const [reply] = await once(this.worker, 'message', { signal: this.signal });
      return reply as Reply;
    } catch (error) {
      // `once` replaces the abort reason with a generic AbortError.
      this.signal.throwIfAborted();
      throw error;
    }
  }
}
