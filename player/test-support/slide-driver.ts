import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  type AppMessage,
  EMPTY_WEB_STORAGE,
  type SharedSlideState,
  isPagePath,
} from '@deckroam/domain';
import { vi } from 'vitest';

import {
  getPackageFilePath,
  renderHostPage,
  renderMessageScript,
  renderSlidePage,
  type SandboxPolicy,
  type SlideState,
} from '../src';
import type { TestBrowser } from './browser';

export type Files = Record<string, string | Buffer>;

export const POLL_OPTIONS = { timeout: 15_000, interval: 25 };

const DEFAULT_STATE: SlideState = {
  slideId: 'slide-2',
  pagePath: 'index.html',
  slides: [
    { id: 'slide-1', title: 'Welcome' },
    { id: 'slide-2', key: 'savings', title: 'Savings' },
  ],
  personalFields: [],
  captures: [],
  storage: EMPTY_WEB_STORAGE,
};

/** The object that react-native-webview defines in a host page. */
const WEB_VIEW_SCRIPT = `<script>
  const messages = [];
  window.ReactNativeWebView = { postMessage: (data) => messages.push(data) };
</script>`;

/** Lets a test run code in the slide, which its host page cannot script. */
const EVALUATOR_SCRIPT = `<script>
  addEventListener('message', async ({ source, data }) => {
    try {
      source.postMessage({ isResult: true, value: await (0, eval)(data) }, '*');
    } catch (error) {
      source.postMessage({ isResult: true, error: String(error) }, '*');
    }
  });
</script>`;

export async function writeFiles(directory: string, files: Files): Promise<void> {
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
}

/** Returns a package's files as the phone writes them, with `host.html` for one slide. */
export function renderFiles(files: Files, state: Partial<SlideState>, policy: SandboxPolicy) {
  const filePaths = Object.keys(files);
  const hostPage = renderHostPage({ filePaths, state: { ...DEFAULT_STATE, ...state }, policy });
  const renderedFiles: Files = { 'host.html': hostPage + WEB_VIEW_SCRIPT };
  for (const [path, content] of Object.entries(files)) {
    renderedFiles[getPackageFilePath(path)] = isPagePath(path)
      ? renderSlidePage({ html: `${content}${EVALUATOR_SCRIPT}`, path, filePaths, policy })
      : content;
  }
  return renderedFiles;
}

/** Takes the app's part in front of the host page that `browser` has open. */
export class SlideDriver {
  constructor(private readonly browser: TestBrowser) {}

  async listMessages(type?: string): Promise<{ type: string }[]> {
    const texts = (await this.browser.evaluate('messages')) as string[];
    const messages = texts.map((text) => JSON.parse(text) as { type: string });
    return messages.filter((message) => type === undefined || message.type === type);
  }

  async waitUntilReady(pageCount = 1): Promise<void> {
    await vi.waitFor(async () => {
      const readyCount = (await this.listMessages('ready')).length;
      if (readyCount < pageCount) throw new Error(`${readyCount} of ${pageCount} pages are ready`);
    }, POLL_OPTIONS);
  }

  enter(shared: Partial<SharedSlideState> = {}): Promise<void> {
    return this.send({ type: 'enter', captures: [], storage: EMPTY_WEB_STORAGE, ...shared });
  }

  /** Types into the field in the slide's top left corner. */
  typeText(text: string): Promise<void> {
    return this.browser.typeText({ x: 20, y: 18 }, text);
  }

  leave(): Promise<void> {
    return this.send({ type: 'leave' });
  }

  /** Runs `code` in the slide. Messages that it sends have reached the host on return. */
  async evaluate(code: string): Promise<unknown> {
    const { value, error } = (await this.browser.evaluate(`new Promise((resolve) => {
      addEventListener('message', function handleMessage({ data }) {
        if (!data.isResult) return;
        removeEventListener('message', handleMessage);
        resolve(data);
      });
      frames[0].postMessage(${JSON.stringify(code)}, '*');
    })`)) as { value?: unknown; error?: string };
    if (error) throw new Error(error);
    return value;
  }

  private async send(message: AppMessage): Promise<void> {
    await this.browser.evaluate(`(() => { ${renderMessageScript(message)} })()`);
    await this.evaluate('true');
  }
}
