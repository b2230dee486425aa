/**
 * A phone has no browser history, so the preview keeps only the current URL. Otherwise the router
 * takes a `popstate` that arrives more than 100 ms late for the user's, and restores an old screen.
 */
export function disableBrowserHistory(): void {
  history.pushState = history.replaceState.bind(history);
  history.go = () => {};
}
