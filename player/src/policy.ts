export interface SandboxPolicy {
  /** The CSP source of the package. Each page narrows it to exact files when it loads. */
  source: string;
  /** The `sandbox` attribute of the slide's frame. */
  sandbox: string;
}

/** A form raises `submit` only with `allow-forms`. `form-action` blocks the request. */
export const BASE_SANDBOX = 'allow-scripts allow-forms';

/**
 * No file loads without `allow-same-origin`. Each file is its own origin, provided that the web
 * view's two settings for access from file URLs stay off.
 */
export const FILE_POLICY: SandboxPolicy = {
  source: 'file:',
  sandbox: `${BASE_SANDBOX} allow-same-origin`,
};

/** The slide gets an opaque origin, so `origin` must serve fonts with CORS headers. */
export function createHttpPolicy(origin: string): SandboxPolicy {
  return { source: origin, sandbox: BASE_SANDBOX };
}

/** Returns the CSP of a slide's page, in which `fileSources` are the only URLs that load. */
export function createSlideCsp(fileSources: string): string {
  return [
    `default-src ${fileSources} data: blob: 'unsafe-inline' 'unsafe-eval'`,
    'connect-src data: blob:',
    'worker-src blob:',
    "frame-src 'none'",
    "object-src 'none'",
    "form-action 'none'",
  ].join('; ');
}
