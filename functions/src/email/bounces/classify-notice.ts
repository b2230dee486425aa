import PostalMime, { type Email } from 'postal-mime';

import { DELIVERY_ID_PATTERN } from '../delivery/delivery-records';

export interface Notice {
  classification: 'bounced' | 'delivered' | 'delayed' | 'auto_reply' | 'other';
  /** Null when the message concerns no tracked email. */
  deliveryId: string | null;
  /** The reporting server's explanation. */
  diagnostic: string | null;
}

const CLASSIFICATIONS_BY_ACTION = new Map<string, Notice['classification']>([
  ['failed', 'bounced'],
  ['delivered', 'delivered'],
  ['relayed', 'delivered'],
  ['delayed', 'delayed'],
]);

const REPORT_TYPES = ['message/delivery-status', 'message/global-delivery-status'];

/** Matches a line such as `550 5.1.1 User unknown`. */
const PERMANENT_REPLY_PATTERN = /\b5\d\d[ -]\S.*/;

function getReportField(report: string, name: string): string | undefined {
  const unfoldedReport = report.replace(/\r?\n[ \t]+/g, ' ');
  return new RegExp(`^${name}:(.*)`, 'im').exec(unfoldedReport)?.[1]?.trim();
}

function classifyMessage(email: Email, report: string): Notice['classification'] {
  const action = getReportField(report, 'Action')?.toLowerCase().split(/\W/)[0];
  if (action) return CLASSIFICATIONS_BY_ACTION.get(action) ?? 'other';

  const headers = new Map(email.headers.map(({ key, value }) => [key, value]));
  if (headers.has('x-failed-recipients')) return 'bounced';
  const isFromMailServer = /^(mailer-daemon|postmaster)@/i.test(email.from?.address ?? '');
  if (isFromMailServer && /delay/i.test(email.subject ?? '')) return 'delayed';
  // Bounces have this header too, so it is tested last.
  return (headers.get('auto-submitted') ?? 'no') === 'no' ? 'other' : 'auto_reply';
}

/** Searches the VERP recipient, then Original-Envelope-Id and the returned Message-ID. */
function findDeliveryId({ headers, attachments, text }: Email): string | null {
  const texts = [
    ...headers.map(({ value }) => value),
    ...attachments.map(({ content }) => content),
  ];
  return DELIVERY_ID_PATTERN.exec([...texts, text].join('\n'))?.[0] ?? null;
}

/** Classifies a message of the bounce mailbox from its MIME source. */
export async function classifyNotice(source: Buffer): Promise<Notice> {
  const email = await PostalMime.parse(source, {
    attachmentEncoding: 'utf8',
    forceRfc822Attachments: true,
  });
  const reportPart = email.attachments.find(({ mimeType }) => REPORT_TYPES.includes(mimeType));
  const report = String(reportPart?.content ?? '');
  const diagnostic =
    getReportField(report, 'Diagnostic-Code')?.replace(/^[\w-]+;\s*/, '') ??
    PERMANENT_REPLY_PATTERN.exec(email.text ?? '')?.[0];
  return {
    classification: classifyMessage(email, report),
    deliveryId: findDeliveryId(email),
    diagnostic: diagnostic ?? null,
  };
}
