import { RELOAD_PARAMETER } from '../../src/viewer/protocol';

/** Loads the page again at the same position, without counting an open. */
export function reloadViewer(): void {
  location.replace(`?${RELOAD_PARAMETER}${location.hash}`);
}

/** Restores the link's own URL, so that the client's next visit counts. */
export function removeReloadParameter(): void {
  history.replaceState(null, '', location.pathname + location.hash);
}
