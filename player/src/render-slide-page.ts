import { renderScript, renderSecurityTags } from './markup';
import { createSlideCsp, type SandboxPolicy } from './policy';
import { PAGE_END_EVENT, type SlideOptions } from './protocol';
import { SLIDE_SCRIPT } from '../dist/browser-scripts';

/**
 * A doctype after any comments and XML declaration. Only the doctype is copied ahead of the CSP,
 * and a parser ends it at the first `>` too, so no markup of the page can precede the CSP.
 */
const DOCTYPE_PATTERN = /^(?:\s|<\?[^>]*>|<!--(?:(?!-->)[^])*-->)*(<!doctype[^>]*>)/i;

const PAGE_END_SCRIPT = `<script>document.dispatchEvent(new Event('${PAGE_END_EVENT}'))</script>`;

interface SlidePageOptions extends SlideOptions {
  /** The stored page. */
  html: string;
  policy: SandboxPolicy;
}

/** Returns the page at `path` with the CSP and the bridge ahead of its own markup. */
export function renderSlidePage({ html, path, filePaths, policy }: SlidePageOptions): string {
  const content = html.replace(/^\uFEFF/, '');
  const doctype = DOCTYPE_PATTERN.exec(content)?.[1] ?? '';
  return (
    doctype +
    renderSecurityTags(createSlideCsp(policy.source)) +
    renderScript(SLIDE_SCRIPT, { path, filePaths } satisfies SlideOptions) +
    content +
    PAGE_END_SCRIPT
  );
}
