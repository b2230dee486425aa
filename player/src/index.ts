/**
 * Plays an HTML5 package from one directory:
 *
 *     <directory>/<any name>.html   A host page for each open slide, from `renderHostPage`
 *     <directory>/package/<path>    Each package file, at `getPackageFilePath(path)`
 *
 * A file for which `isPagePath(path)` holds is written through `renderSlidePage`, and any other
 * file as it is stored. `package/` holds nothing of a slide or a meeting, so every slide of the
 * package shares it. Only a host page holds personal values and captures.
 *
 * The web view loads a host page. Its messages are read with `parseSlideMessage`, and
 * `renderMessageScript` returns the JavaScript that sends it one.
 */
export type { SlideState } from './protocol';
export { getPackageFilePath } from './layout';
export { type LiveSlide, PACKAGE_ROUTE_PATH } from './live-slides';
export { createHttpPolicy, createSlideCsp, FILE_POLICY, type SandboxPolicy } from './policy';
export { renderHostPage, renderMessageScript } from './render-host-page';
export { renderSlidePage } from './render-slide-page';
