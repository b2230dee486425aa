import { expect, test } from 'vitest';

import { createDeliveryId } from '../../delivery/delivery-records';
import { classifyNotice } from '../classify-notice';

const DELIVERY_ID = createDeliveryId();

function classifyReport({ to = 'bounces@example.com', report = '', returnedHeaders = '' }) {
  const source = `To: ${to}
Auto-Submitted: auto-replied
Content-Type: multipart/report; boundary=part

--part
Content-Type: message/delivery-status

${report}
--part
Content-Type: message/rfc822

${returnedHeaders}

Text
--part--`;
  return classifyNotice(Buffer.from(source));
}

test.each([
  ['Action: failed\nStatus: 4.4.7', 'bounced'],
  ['action: Delivered', 'delivered'],
  ['Action: relayed (to a server without DSN)', 'delivered'],
  ['Action: delayed', 'delayed'],
  ['Action: expanded', 'other'],
])('the report %j is %s', async (report, classification) => {
  expect(await classifyReport({ report })).toMatchObject({ classification });
});

test.each([
  ['X-Failed-Recipients: client@example.com\nAuto-Submitted: auto-replied', 'bounced'],
  ['From: mailer-daemon@example.com\nSubject: Message delayed', 'delayed'],
  ['Auto-Submitted: auto-replied', 'auto_reply'],
  ['Subject: Delivery failed', 'other'],
])('a plain message with %j is %s', async (headers, classification) => {
  const source = Buffer.from(`${headers}\n\nAction: failed`);

  expect(await classifyNotice(source)).toMatchObject({ classification });
});

test.each([
  ['the VERP address', { to: `bounces+${DELIVERY_ID}@example.com` }],
  ['Original-Envelope-Id', { report: `Original-Envelope-Id: ${DELIVERY_ID}` }],
  ['the returned Message-ID', { returnedHeaders: `Message-ID: <${DELIVERY_ID}@example.com>` }],
])('finds deliveryId in %s', async (_name, parts) => {
  expect(await classifyReport(parts)).toMatchObject({ deliveryId: DELIVERY_ID });
});

test('a notice about other mail has no deliveryId', async () => {
  expect(await classifyReport({ report: 'Action: failed' })).toMatchObject({ deliveryId: null });
});

test('unfolds the diagnostic', async () => {
  const report = 'Action: failed\nDiagnostic-Code: smtp; 550 No such\n    user';

  expect(await classifyReport({ report })).toMatchObject({ diagnostic: '550 No such user' });
});
