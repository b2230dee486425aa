/**
 * Only a link that launches the app chooses the screen. A later link brings the app to the
 * foreground as it was, so that it cannot replace a meeting's slides or an unsaved form.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  return link.initial ? link.path : null;
}
