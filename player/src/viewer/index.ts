/** The pages that a client opens from an email. Only the server imports this module. */
export { type NoticeText, renderAppNoticePage, renderNoticePage } from './render-notice-page';
export {
  IMAGE_VARIANTS,
  RELOAD_PARAMETER,
  type SlideSummary,
  type ViewerItem,
  type ViewerLink,
  type ViewerSlide,
  type ViewerTextBox,
} from './protocol';
export { renderViewerPage } from './render-viewer-page';
