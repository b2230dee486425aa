import { isPagePath } from '@deckroam/domain';

import { createSlideCsp } from '../src/policy';
import { PAGE_END_EVENT, type SlideOptions } from '../src/protocol';
import { AppChannel } from './bridge/app-channel';
import { createCaptureFunctions } from './bridge/captures';
import { reportErrors } from './bridge/errors';
import { reportInput } from './bridge/input';
import { restrictLinks } from './bridge/links';
import { suspendMediaWhileInactive } from './bridge/media';
import { removeUnsafeApis } from './bridge/overrides';
import { detectSwipes } from './bridge/swipe';
import { replaceWebStorage } from './bridge/web-storage';
import { appendCsp, encodePath, listExactSources } from './exact-sources';
import { reportViewport } from './viewport';

export function start({ path, filePaths }: SlideOptions): void {
  const packageUrl = new URL('./' + '../'.repeat(path.split('/').length - 1), location.href);
  appendCsp(createSlideCsp(listExactSources(packageUrl, filePaths)));
  removeUnsafeApis();

  const channel = new AppChannel();
  reportViewport();
  reportInput();
  reportErrors(channel);
  replaceWebStorage(channel);
  suspendMediaWhileInactive(channel);
  restrictLinks(packageUrl, filePaths.filter(isPagePath));

  // Plain properties, so that a page can declare a `next` of its own.
  const bridge = createBridge(channel);
  Object.assign(window, bridge, { deckroam: bridge });

  const { entryFile, pagePath } = channel.state;
  if (entryFile && path === pagePath) runAfterPageScripts(packageUrl.href + encodePath(entryFile));
}

function createBridge(channel: AppChannel): DeckroamBridge {
  const { slideId, slides, personalFields } = channel.state;
  return {
    ...createCaptureFunctions(channel),
    personal(field) {
      const name = String(field).trim();
      const match =
        personalFields.find(({ key }) => key === name) ??
        personalFields.find(({ label }) => label.toLowerCase() === name.toLowerCase());
      return match?.value ?? '';
    },
    next: () => channel.requestNavigation({ type: 'next' }),
    goToPreviousSlide: () => channel.requestNavigation({ type: 'previous' }),
    goto: (slideIdOrKey) =>
      channel.requestNavigation({ type: 'goto', target: String(slideIdOrKey) }),
    getSlides: () => slides.map((slide) => ({ ...slide, isCurrent: slide.id === slideId })),
    setSwipeEnabled: detectSwipes(channel),
  };
}

/** Only a parser-inserted script runs after the deferred ones and before `DOMContentLoaded`. */
function runAfterPageScripts(url: string): void {
  const script = Object.assign(document.createElement('script'), { src: url, defer: true });
  document.addEventListener(PAGE_END_EVENT, () => document.write(script.outerHTML), { once: true });
}
