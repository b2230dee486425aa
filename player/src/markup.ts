/** Returns a JavaScript expression for `value` that is safe inside a `<script>` element. */
export function serialiseValue(value: unknown): string {
  return JSON.stringify(value).replace(
    /[<\u2028\u2029]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns an element that calls the `start` export of a compiled browser script. */
export function renderScript(compiledScript: string, options: unknown): string {
  return `<script>(()=>{${compiledScript}entry.start(${serialiseValue(options)})})()</script>`;
}

export function renderSecurityTags(csp: string): string {
  return (
    '<meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${csp}">` +
    '<meta http-equiv="x-dns-prefetch-control" content="off">'
  );
}
