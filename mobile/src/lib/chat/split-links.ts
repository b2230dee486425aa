import { find } from 'linkifyjs';

interface TextPart {
  text: string;
  isLink: boolean;
}

/** Splits `text` around its http and https URLs. The parts concatenate to `text`. */
export function splitLinks(text: string): TextPart[] {
  const links = find(text, 'url').filter(({ value }) => /^https?:\/\//i.test(value));
  const parts: TextPart[] = [];
  let offset = 0;
  for (const { start, end, value } of links) {
    parts.push({ text: text.slice(offset, start), isLink: false }, { text: value, isLink: true });
    offset = end;
  }
  parts.push({ text: text.slice(offset), isLink: false });
  return parts.filter((part) => part.text !== '');
}
