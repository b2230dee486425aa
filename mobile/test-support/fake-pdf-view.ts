/** Draws nothing. A test finds it by type, to read its props and to call its handlers. */
export function FakePdfView(): null {
  return null;
}
