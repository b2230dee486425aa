import { z } from 'zod';

import { timestampSchema } from './fields';

/** The subdomain is the My Domain name, then a partition such as `sandbox` or `develop`. */
const MY_DOMAIN_PATTERN =
  /^(?:https?:\/\/)?([a-z0-9-]+(?:\.[a-z]+)?)\.(?:my\.salesforce|lightning\.force|my\.salesforce-setup)\.com(?:[/?#].*)?$/;

const MY_DOMAIN_NAME_PATTERN = /^[a-z0-9][a-z0-9-]*$/;

/** Returns the origin of a My Domain, given its name or the URL of any of its pages. */
export function parseMyDomain(text: string): string | null {
  const address = text.trim().toLowerCase();
  const subdomain = MY_DOMAIN_NAME_PATTERN.test(address)
    ? address
    : MY_DOMAIN_PATTERN.exec(address)?.[1];
  return subdomain ? `https://${subdomain}.my.salesforce.com` : null;
}

function createCredentialSchema(name: string) {
  return z
    .string()
    .trim()
    .min(1, `Enter the ${name}.`)
    .regex(/^[!-~]{0,512}$/, `Copy the ${name} again, with nothing around it.`);
}

/** `myDomain` is read only when `environment` is `my-domain`. */
export const crmAppSettingsSchema = z
  .object({
    clientId: createCredentialSchema('consumer key'),
    clientSecret: createCredentialSchema('consumer secret'),
    environment: z.enum(['production', 'sandbox', 'my-domain']),
    myDomain: z.string().max(2000, 'Enter only the start of the address.'),
  })
  .refine(({ environment, myDomain }) => environment !== 'my-domain' || parseMyDomain(myDomain), {
    path: ['myDomain'],
    error: 'Enter your Salesforce address, like example.my.salesforce.com.',
  });
export type CrmAppSettings = z.infer<typeof crmAppSettingsSchema>;

const crmAccountSchema = z.object({
  instanceUrl: z.string(),
  /** The Salesforce user who allowed access, or null when Salesforce did not name them. */
  username: z.string().nullable(),
  clientId: z.string(),
  loginUrl: z.string(),
  connectedAt: timestampSchema,
});
export type CrmAccount = z.infer<typeof crmAccountSchema>;

/** What an administrator sees of the connection. It holds no secret. */
export const crmConnectionSchema = z.object({
  status: z.enum(['disconnected', 'connected', 'reconnect-needed']),
  /** Null when `status` is `disconnected`. */
  account: crmAccountSchema.nullable(),
  /** The redirect URI that the External Client App must list. */
  callbackUrl: z.string(),
});
export type CrmConnection = z.infer<typeof crmConnectionSchema>;

export const CRM_LOGIN_URLS = {
  production: 'https://login.salesforce.com',
  sandbox: 'https://test.salesforce.com',
};
