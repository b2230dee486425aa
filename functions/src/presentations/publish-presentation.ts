import {
  AppError,
  type CallableOutput,
  isExpired,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { publishNextVersion, storeVersionContent } from './publish-next-version';
import { resolveSlides } from './resolve-slides';

export async function publishPresentation(
  context: ServerContext,
  caller: User,
  { presentationId, requestId, content, changeNote = '' }: ParsedInput<'publishPresentation'>,
): Promise<CallableOutput<'publishPresentation'>> {
  const presentation = await publishNextVersion(context, caller, {
    presentationId,
    requestId,
    changeNote,
    auditAction: 'presentation-published',
    deletesDraft: true,
    async buildContent() {
      if (isExpired(content, context.getTime())) {
        throw new AppError('expiry-passed', `expiresAt ${content.expiresAt} is in the past`);
      }
      const resolved = await resolveSlides(context, caller.orgId, content.slides);
      return storeVersionContent(context, caller.orgId, content, resolved);
    },
  });
  return { presentation };
}
