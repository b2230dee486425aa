/** Holds the URL of the package's root, with a trailing slash. */
export const ROOT_URL_GLOBAL = '__deckroamRootUrl';

/**
 * Runs in the slide, before the page's own scripts. It does for URLs that scripts compute what the
 * converter does for markup, and answers fetch and XMLHttpRequest, which cannot read `file:`.
 */
const RUNTIME_FUNCTION = String.raw`function (paths, dataUrlEntries) {
  'use strict';
  const URL_ATTRIBUTES = ['src', 'href', 'poster'];
  const RESOURCE_HINT = /preload|prefetch|preconnect|prerender/i;
  const rootUrl = new URL('.', document.currentScript.src);
  const foldPath = (path) => path.normalize('NFC').toLowerCase();
  const pathsByKey = new Map(paths.map((path) => [foldPath(path), path]));
  const dataUrls = new Map(dataUrlEntries);
  window.${ROOT_URL_GLOBAL} = rootUrl.href;

  // Returns null for a URL of another origin. The path is undefined for a missing file.
  function resolveUrl(value) {
    try {
      const url = new URL(value, document.baseURI);
      if (url.protocol !== rootUrl.protocol || url.host !== rootUrl.host) return null;
      const isInRoot = url.pathname.startsWith(rootUrl.pathname);
      const requestedPath = decodeURIComponent(url.pathname.slice(isInRoot ? rootUrl.pathname.length : 1));
      const segments = requestedPath.split('/');
      const candidates = isInRoot ? [requestedPath] : segments.map((_, index) => segments.slice(index).join('/'));
      const path = candidates.map((candidate) => pathsByKey.get(foldPath(candidate))).find(Boolean);
      return { path, isExact: isInRoot && path === requestedPath, suffix: url.search + url.hash };
    } catch {
      return null;
    }
  }

  function mapUrl(value) {
    const target = resolveUrl(value);
    if (!target || !target.path || target.isExact) return value;
    return rootUrl.href + target.path.split('/').map(encodeURIComponent).join('/') + target.suffix;
  }

  function mapProperty(elementClass, name, mapValue) {
    const descriptor = Object.getOwnPropertyDescriptor(elementClass.prototype, name);
    if (!descriptor) return;
    Object.defineProperty(elementClass.prototype, name, {
      ...descriptor,
      set(value) {
        descriptor.set.call(this, mapValue(value));
      },
    });
  }
  for (const elementClass of [
    HTMLAnchorElement, HTMLImageElement, HTMLLinkElement, HTMLMediaElement,
    HTMLScriptElement, HTMLSourceElement, HTMLTrackElement, HTMLVideoElement,
  ]) {
    for (const name of URL_ATTRIBUTES) mapProperty(elementClass, name, mapUrl);
    mapProperty(elementClass, 'crossOrigin', () => null);
  }
  mapProperty(HTMLLinkElement, 'rel', (value) => (RESOURCE_HINT.test(value) ? '' : value));

  const { setAttribute } = Element.prototype;
  Element.prototype.setAttribute = function (name, value) {
    const key = String(name).toLowerCase();
    if (key === 'crossorigin') return;
    setAttribute.call(this, name, URL_ATTRIBUTES.includes(key) ? mapUrl(value) : value);
  };
  window.Audio = new Proxy(Audio, {
    construct: (target, urls, newTarget) => Reflect.construct(target, urls.map(mapUrl), newTarget),
  });

  // Markup from innerHTML passes through no setter.
  function mapAttributes(element) {
    for (const name of URL_ATTRIBUTES) {
      const value = element.getAttribute(name);
      if (!value || mapUrl(value) === value) continue;
      element.setAttribute(name, value);
      if (element.localName === 'source') element.parentNode?.load?.();
    }
  }
  new MutationObserver((records) => {
    for (const node of records.flatMap((record) => [...record.addedNodes])) {
      if (!(node instanceof Element)) continue;
      [node, ...node.querySelectorAll('[src],[href],[poster]')].forEach(mapAttributes);
    }
  }).observe(document, { childList: true, subtree: true });

  const { fetch } = window;
  window.fetch = function (input, options) {
    const target = resolveUrl(input instanceof Request ? input.url : input);
    if (target && !target.path) return Promise.resolve(new Response(null, { status: 404 }));
    return fetch((target && dataUrls.get(target.path)) || input, options);
  };
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url, ...options) {
    open.call(this, method, dataUrls.get(resolveUrl(url)?.path) || url, ...options);
  };
}`;

/** `dataUrlEntries` holds the path and `data:` URL of each file that scripts can request. */
export function renderRuntimeScript(paths: string[], dataUrlEntries: [string, string][]): string {
  return `(${RUNTIME_FUNCTION})(${JSON.stringify(paths)}, ${JSON.stringify(dataUrlEntries)});\n`;
}
