import type { RequestHandler } from 'express';

const FAULT_HANDLERS = {
  maintenance(_request, response) {
    response.status(503).type('html').send('<html><h1>We are down for maintenance.</h1></html>');
  },
  'limit-exceeded'(_request, response) {
    const message = 'TotalRequests Limit exceeded.';
    response.status(403).json([{ errorCode: 'REQUEST_LIMIT_EXCEEDED', message }]);
  },
  /** Closes the connection without carrying out the request. */
  'lost-request'(request) {
    request.socket.destroy();
  },
  /** Carries out the request, then closes the connection instead of answering. */
  'lost-response'(request, response, next) {
    response.json = () => {
      request.socket.destroy();
      return response;
    };
    next();
  },
} satisfies Record<string, RequestHandler>;

/** A named fault, or a response to send instead of carrying out the request. */
type Fault = keyof typeof FAULT_HANDLERS | { status: number; body: unknown };

export function createFaultInjector() {
  const pendingFaults: { pathPart: string; fault: Fault }[] = [];

  const injectFaults: RequestHandler = (request, response, next) => {
    const index = pendingFaults.findIndex(({ pathPart }) => request.path.includes(pathPart));
    const [pending] = index < 0 ? [] : pendingFaults.splice(index, 1);
    if (!pending) next();
    else if (typeof pending.fault === 'string')
      FAULT_HANDLERS[pending.fault](request, response, next);
    else response.status(pending.fault.status).json(pending.fault.body);
  };

  return {
    injectFaults,
    /** Applies `fault` once, to the next request whose path contains `pathPart`. */
    failNextRequest(pathPart: string, fault: Fault): void {
      pendingFaults.push({ pathPart, fault });
    },
  };
}
