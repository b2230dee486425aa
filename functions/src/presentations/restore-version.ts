import {
  AppError,
  type CallableOutput,
  getVersionId,
  type ParsedInput,
  type User,
  versionContentSchema,
} from '@deckroam/domain';

import { assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { publishNextVersion } from './publish-next-version';
import { getRecord } from '../store/records';

/** Reuses the old version's manifest, so its documents need not exist any more. */
export async function restoreVersion(
  context: ServerContext,
  caller: User,
  { presentationId, requestId, version }: ParsedInput<'restoreVersion'>,
): Promise<CallableOutput<'restoreVersion'>> {
  const presentation = await publishNextVersion(context, caller, {
    presentationId,
    requestId,
    changeNote: `Restored version ${version}`,
    auditAction: 'presentation-restored',
    deletesDraft: false,
    async buildContent(previous) {
      if (!previous) throw new AppError('not-found', `presentation ${presentationId} is missing`);
      const versionId = getVersionId(presentationId, version);
      const record = await getRecord(context.firestore, 'presentationVersions', versionId);
      assertSameOrganisation(caller, record);
      return { ...versionContentSchema.parse(record), expiresAt: previous.expiresAt };
    },
  });
  return { presentation };
}
