type CountingWindow = Window & typeof globalThis & { commitCount: number };

/**
 * An init script. React reports each commit to this hook, in production builds too. It counts
 * them in `window.commitCount`, and dispatches a `reactcommit` event on `window` after each.
 */
export function countCommits(): void {
  Object.assign(window, {
    commitCount: 0,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot() {
        (window as CountingWindow).commitCount++;
        window.dispatchEvent(new Event('reactcommit'));
      },
      onCommitFiberUnmount: () => {},
    },
  });
}
