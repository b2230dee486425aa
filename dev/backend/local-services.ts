import { createImapMailbox } from '@deckroam/functions/email/bounces/imap-mailbox';
import { createSmtpMailer } from '@deckroam/functions/email/smtp-mailer';
import type { ServerServices } from '@deckroam/functions/server-services';

import { BOUNCE_ACCOUNT, getBounceMailboxUrl } from '../mail/bounce-account';
import { createDiskMediaStore } from '../media/disk-media-store';
import { HOST, type Ports, PROJECT_ID } from '../ports';
import { createStandInResolver } from '../salesforce/demo-app';

export const MEDIA_URL_SECRET = 'development-media-url-secret';

export function createLocalServices(ports: Ports, mediaDirectory: string): ServerServices {
  return {
    mediaStore: createDiskMediaStore({
      directory: mediaDirectory,
      port: ports.media,
      secret: MEDIA_URL_SECRET,
    }),
    mailer: createSmtpMailer({
      url: `smtp://${HOST}:${ports.smtp}`,
      from: 'Deckroam <no-reply@example.com>',
      bounceAddress: BOUNCE_ACCOUNT.address,
    }),
    bounceMailbox: createImapMailbox(getBounceMailboxUrl(ports.imap)),
    signingSecret: 'development-signing-secret',
    publicUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/deckroam-web`,
    crmEncryptionSecret: 'development-crm-encryption-secret',
    resolveSalesforceUrl: createStandInResolver(ports.salesforce),
  };
}
