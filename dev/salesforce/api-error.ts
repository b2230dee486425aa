/** Sent as Salesforce's error body: an array of `{ errorCode, message }`. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: string,
    message: string,
    readonly status = 400,
  ) {
    super(message);
  }
}
