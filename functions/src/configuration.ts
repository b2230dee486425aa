import { z } from 'zod';

const requiredSchema = z.string().min(1, 'is not set');

const httpsUrlSchema = requiredSchema.pipe(
  z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
);

const secretSchema = requiredSchema.pipe(z.string().min(32, 'must have at least 32 characters'));

const parametersSchema = z.object({
  MAIL_FROM: requiredSchema,
  PUBLIC_URL: httpsUrlSchema,
  SMTP_URL: requiredSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  BOUNCE_ADDRESS: z.union([z.literal(''), z.email()], 'must be empty or an email address'),
  IMAP_URL: z.string(),
  S3_ENDPOINT: httpsUrlSchema,
  S3_REGION: requiredSchema,
  S3_BUCKET: requiredSchema,
  S3_ACCESS_KEY_ID: requiredSchema,
  S3_SECRET_ACCESS_KEY: requiredSchema,
  SIGNING_SECRET: secretSchema,
  CRM_ENCRYPTION_SECRET: secretSchema,
});

const configurationSchema = parametersSchema.refine(
  ({ BOUNCE_ADDRESS, IMAP_URL }) =>
    !BOUNCE_ADDRESS || z.url({ protocol: /^imaps$/ }).safeParse(IMAP_URL).success,
  { path: ['IMAP_URL'], error: 'must be an imaps:// URL when BOUNCE_ADDRESS is set' },
);
export type Configuration = z.infer<typeof configurationSchema>;

/** Throws an error that names each missing or invalid parameter, and none of their values. */
export function parseConfiguration(values: Configuration): Configuration {
  const result = configurationSchema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}. See docs/deployment.md.`);
}
