import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { FILE_POLICY, type SlideState } from '../src';
import type { TestBrowser } from './browser';
import { type Files, renderFiles, SlideDriver, writeFiles } from './slide-driver';

/** Has the space of an iOS path, and the characters that end a CSP directive or policy. */
const DIRECTORY_PREFIX = 'deckroam slides;,é-';

/** A browser, and a temporary directory that stands for the app's files. */
export class Sandbox {
  private runCount = 0;

  private constructor(
    readonly browser: TestBrowser,
    readonly directory: string,
  ) {}

  static async create(browser: TestBrowser): Promise<Sandbox> {
    return new Sandbox(browser, await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX)));
  }

  /** Writes `files` to a new subdirectory, and opens `path` in it. */
  async openFile(files: Files, path: string): Promise<void> {
    const runDirectory = join(this.directory, `run-${++this.runCount}`);
    await writeFiles(runDirectory, files);
    await this.browser.open(pathToFileURL(join(runDirectory, path)).href);
  }

  async preloadSlide(files: Files, state: Partial<SlideState> = {}): Promise<SlideDriver> {
    await this.openFile(renderFiles(files, state, FILE_POLICY), 'host.html');
    const slide = new SlideDriver(this.browser);
    await slide.waitUntilReady();
    return slide;
  }

  async showSlide(files: Files, state: Partial<SlideState> = {}): Promise<SlideDriver> {
    const slide = await this.preloadSlide(files, state);
    await slide.enter({ captures: state.captures ?? [] });
    return slide;
  }

  async close(): Promise<void> {
    await this.browser.close();
    await rm(this.directory, { recursive: true });
  }
}
