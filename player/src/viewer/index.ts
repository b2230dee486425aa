/** The pages that a client opens from an email. Only the server imports this module. */
export { type NoticeKind, type NoticeOptions, renderNoticePage } from './render-notice-page';
