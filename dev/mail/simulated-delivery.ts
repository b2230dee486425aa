import { randomUUID } from 'node:crypto';

const DELIVERED = { action: 'delivered', status: '2.0.0', reply: '250 2.0.0 Delivered' };

/** What a notice reports after the server has accepted the message, by mailbox name. */
const REPORTS = new Map([
  ['bounce', { action: 'failed', status: '5.1.1', reply: '550 5.1.1 No such user here' }],
  ['delayed', { action: 'delayed', status: '4.4.1', reply: '421 4.4.1 Connection timed out' }],
]);

/** The replies to RCPT TO, by mailbox name. */
const REFUSALS = new Map([
  ['unknown', { responseCode: 550, message: '5.1.1 No such user here' }],
  ['busy', { responseCode: 451, message: '4.3.2 Try again later' }],
]);

/** Returns the local part of `address` without its `+tag`. */
function getMailboxName(address: string): string {
  return address.toLowerCase().replace(/[+@].*/, '');
}

export function getRefusal(recipient: string): Error | undefined {
  const refusal = REFUSALS.get(getMailboxName(recipient));
  return refusal && Object.assign(new Error(), refusal);
}

export function isDeliverable(recipient: string): boolean {
  return !REPORTS.has(getMailboxName(recipient));
}

interface AcceptedMessage {
  returnPath: string;
  recipient: string;
  envelopeId: string;
  source: Buffer;
}

/** Returns a delivery status notification in the format of RFC 3464. */
export function createNotice({ returnPath, recipient, envelopeId, source }: AcceptedMessage) {
  const { action, status, reply } = REPORTS.get(getMailboxName(recipient)) ?? DELIVERED;
  const boundary = randomUUID();
  return [
    'From: Mail Delivery System <mailer-daemon@example.com>',
    `To: ${returnPath}`,
    `Subject: Delivery Status Notification (${action})`,
    'Auto-Submitted: auto-replied',
    'MIME-Version: 1.0',
    `Content-Type: multipart/report; report-type=delivery-status; boundary="${boundary}"`,
    '',
    `--${boundary}`,
    'Content-Type: text/plain',
    '',
    `<${recipient}>: ${reply}`,
    `--${boundary}`,
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mail.example.com',
    `Original-Envelope-Id: ${envelopeId}`,
    '',
    `Final-Recipient: rfc822; ${recipient}`,
    `Action: ${action}`,
    `Status: ${status}`,
    `Diagnostic-Code: smtp; ${reply}`,
    '',
    `--${boundary}`,
    'Content-Type: text/rfc822-headers',
    '',
    source.subarray(0, source.indexOf('\r\n\r\n')).toString(),
    '',
    `--${boundary}--`,
    '',
  ].join('\r\n');
}
