import { reloadViewer } from './reload';
import {
  getSlidesUrl,
  getSlideUrl,
  type SlideSummary,
  type ViewerItem,
  type ViewerSlide,
} from '../../src/viewer/protocol';

const HTTP_GONE = 410;
const REQUEST_TIMEOUT_MS = 20_000;

/** When the link has ended, reloads the page, so that the server's notice replaces the content. */
export async function fetchFromShare(url: string, options?: RequestInit): Promise<Response> {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal: controller.signal });
  if (response.status === HTTP_GONE) reloadViewer();
  return response;
}

/** Loads each part of an item once. A failed request is repeated by the next call. */
export function createItemSource(viewerUrl: string, item: ViewerItem) {
  const getUrl = (slideIndex: number) => getSlideUrl(viewerUrl, item.itemIndex, slideIndex);
  const requests = new Map<string, Promise<unknown>>([
    [getUrl(0), Promise.resolve(item.firstSlide)],
  ]);

  async function fetchJson(url: string): Promise<unknown> {
    try {
      const response = await fetchFromShare(url);
      if (!response.ok) throw new Error(`response status is ${response.status}`);
      return await response.json();
    } catch (error) {
      requests.delete(url);
      throw error;
    }
  }

  function loadJson<Result>(url: string): Promise<Result> {
    if (!requests.has(url)) requests.set(url, fetchJson(url));
    return requests.get(url) as Promise<Result>;
  }

  return {
    ...item,
    answers: new Map(item.answers.map(({ key, value }) => [key, value])),
    getSlideUrl: getUrl,
    loadSlide: (slideIndex: number) => loadJson<ViewerSlide>(getUrl(slideIndex)),
    loadSummaries: () => loadJson<SlideSummary[]>(getSlidesUrl(viewerUrl, item.itemIndex)),
  };
}

export type ItemSource = ReturnType<typeof createItemSource>;
