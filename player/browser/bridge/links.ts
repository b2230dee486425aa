/**
 * Opens links to the package's pages in this frame, and cancels every other navigation. The host's
 * CSP would block those too, but Chromium then replaces the slide with an error page.
 */
export function restrictLinks(packageUrl: URL, pagePaths: string[]): void {
  function isPackagePage({ href, pathname }: URL): boolean {
    if (!href.startsWith(packageUrl.href)) return false;
    return pagePaths.includes(decodeURIComponent(pathname.slice(packageUrl.pathname.length)));
  }

  window.addEventListener('click', (event) => {
    const link = event.composedPath().find(isLink);
    if (!link || event.defaultPrevented || link.protocol === 'javascript:') return;
    event.preventDefault();

    const url = new URL(link.href);
    if (url.pathname.endsWith('/')) url.pathname += 'index.html';
    if (isPackagePage(url)) location.assign(url);
  });

  // Older engines have no Navigation API, and an opaque origin receives none of its events.
  window.navigation?.addEventListener('navigate', (event) => {
    const { sameDocument, url } = event.destination;
    if (!sameDocument && !isPackagePage(new URL(url))) event.preventDefault();
  });
}

function isLink(target: EventTarget): target is HTMLAnchorElement | HTMLAreaElement {
  const isLinkElement = target instanceof HTMLAnchorElement || target instanceof HTMLAreaElement;
  return isLinkElement && target.hasAttribute('href');
}
