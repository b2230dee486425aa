/** What the sandbox tests need of a browser engine. */
export interface TestBrowser {
  open(url: string): Promise<void>;
  /** Returns the value of `expression` in the top-level page. */
  evaluate(expression: string): Promise<unknown>;
  /** Clicks at a position in the viewport, then types `text`, as a person does. */
  typeText(position: { x: number; y: number }, text: string): Promise<void>;
  close(): Promise<void>;
}
