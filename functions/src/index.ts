import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import { parseConfiguration } from './configuration';
import { createFunctions } from './create-functions';
import { createImapMailbox } from './email/bounces/imap-mailbox';
import { createSmtpMailer } from './email/smtp-mailer';
import { createS3MediaStore } from './media/s3-media-store';
import type { ServerServices } from './server-services';

const mailFrom = defineString('MAIL_FROM');
const bounceAddress = defineString('BOUNCE_ADDRESS', { default: '' });
const publicUrl = defineString('PUBLIC_URL');
const s3Endpoint = defineString('S3_ENDPOINT');
const s3Region = defineString('S3_REGION');
const s3Bucket = defineString('S3_BUCKET');
const isConversionInContainer = defineBoolean('CONVERSION_IN_CONTAINER', { default: false });

const smtpUrl = defineSecret('SMTP_URL');
const imapUrl = defineSecret('IMAP_URL');
const s3AccessKeyId = defineSecret('S3_ACCESS_KEY_ID');
const s3SecretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
const signingSecret = defineSecret('SIGNING_SECRET');
const crmEncryptionSecret = defineSecret('CRM_ENCRYPTION_SECRET');

function getServices(): ServerServices {
  const configuration = parseConfiguration({
    MAIL_FROM: mailFrom.value(),
    PUBLIC_URL: publicUrl.value(),
    SMTP_URL: smtpUrl.value(),
    BOUNCE_ADDRESS: bounceAddress.value(),
    IMAP_URL: imapUrl.value(),
    S3_ENDPOINT: s3Endpoint.value(),
    S3_REGION: s3Region.value(),
    S3_BUCKET: s3Bucket.value(),
    S3_ACCESS_KEY_ID: s3AccessKeyId.value(),
    S3_SECRET_ACCESS_KEY: s3SecretAccessKey.value(),
    SIGNING_SECRET: signingSecret.value(),
    CRM_ENCRYPTION_SECRET: crmEncryptionSecret.value(),
  });
  return {
    mailer: createSmtpMailer({
      url: configuration.SMTP_URL,
      from: configuration.MAIL_FROM,
      bounceAddress: configuration.BOUNCE_ADDRESS,
    }),
    bounceMailbox: configuration.BOUNCE_ADDRESS
      ? createImapMailbox(configuration.IMAP_URL)
      : undefined,
    mediaStore: createS3MediaStore({
      endpoint: configuration.S3_ENDPOINT,
      region: configuration.S3_REGION,
      bucket: configuration.S3_BUCKET,
      accessKeyId: configuration.S3_ACCESS_KEY_ID,
      secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
    }),
    publicUrl: configuration.PUBLIC_URL.replace(/\/+$/, ''),
    signingSecret: configuration.SIGNING_SECRET,
    crmEncryptionSecret: configuration.CRM_ENCRYPTION_SECRET,
    resolveSalesforceUrl: (url) => url,
  };
}

export const deckroam = createFunctions({
  getServices,
  secrets: [smtpUrl, imapUrl, s3AccessKeyId, s3SecretAccessKey, signingSecret, crmEncryptionSecret],
  isConversionInContainer,
});
