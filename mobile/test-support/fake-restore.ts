import {
  AppError,
  getVersionId,
  type ParsedInput,
  type Presentation,
  type User,
  versionContentSchema,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';

export function restoreVersion(
  server: FakeServer,
  owner: User,
  { presentationId, requestId, version }: ParsedInput<'restoreVersion'>,
): Presentation {
  const previous = server.requireRecord('presentations', presentationId);
  if (previous.createdBy !== owner.id) {
    throw new AppError('not-owner', `createdBy is ${previous.createdBy}`);
  }
  const versions = server.listRecords('presentationVersions');
  if (versions.some((record) => record.requestId === requestId)) return previous;

  const source = server.requireRecord(
    'presentationVersions',
    getVersionId(presentationId, version),
  );
  const fields = {
    ...versionContentSchema.parse(source),
    expiresAt: previous.expiresAt,
    version: previous.version + 1,
    publishedAt: Date.now(),
  };
  server.setRecord('presentationVersions', {
    ...source,
    ...fields,
    id: getVersionId(presentationId, fields.version),
    changeNote: `Restored version ${version}`,
    requestId,
  });
  return server.updateRecord('presentations', presentationId, fields);
}
