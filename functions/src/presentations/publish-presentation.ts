import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';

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
    deletesDraft: true,
    async buildContent() {
      const resolved = await resolveSlides(context, caller.orgId, content.slides);
      return storeVersionContent(context, caller.orgId, content, resolved);
    },
  });
  return { presentation };
}
