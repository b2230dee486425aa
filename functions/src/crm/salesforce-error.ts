import { AppError, type ErrorCode } from '@deckroam/domain';

interface SalesforceErrorDetails {
  errorCode?: string;
  salesforceMessage?: string;
  isOutcomeUnknown?: boolean;
  cause?: unknown;
}

export class SalesforceError extends AppError {
  /** Salesforce's `errorCode`, or the `error` of an OAuth response. */
  readonly errorCode: string | null;
  /** Salesforce's own words, such as the message of a validation rule. */
  readonly salesforceMessage: string | null;
  /** True when Salesforce may have carried out the request. */
  readonly isOutcomeUnknown: boolean;

  constructor(
    code: Extract<ErrorCode, `crm-${string}`>,
    message: string,
    details: SalesforceErrorDetails = {},
  ) {
    super(code, message, { cause: details.cause });
    this.errorCode = details.errorCode ?? null;
    this.salesforceMessage = details.salesforceMessage ?? null;
    this.isOutcomeUnknown = details.isOutcomeUnknown ?? false;
  }
}
