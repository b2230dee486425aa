import { createSlideCsp } from '../src/policy';
import type { SlideOptions } from '../src/protocol';
import { appendCsp, listExactSources } from './exact-sources';

export function start({ path, filePaths }: SlideOptions): void {
  const packageUrl = new URL('./' + '../'.repeat(path.split('/').length - 1), location.href);
  appendCsp(createSlideCsp(listExactSources(packageUrl, filePaths)));
}
