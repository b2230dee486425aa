/** What the sandbox tests need of a browser engine. */
export interface TestBrowser {
  open(url: string): Promise<void>;
  /** Returns the value of `expression` in the top-level page. */
  evaluate(expression: string): Promise<unknown>;
  close(): Promise<void>;
}
