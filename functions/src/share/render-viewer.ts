import { renderNoticePage } from '@deckroam/player/viewer';

import type { ServerContext } from '../server-context';
import type { Share } from './resolve-share';

export async function renderViewer(_context: ServerContext, _share: Share): Promise<string> {
  return renderNoticePage({ kind: 'error' });
}
