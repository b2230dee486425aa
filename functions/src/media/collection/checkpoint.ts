import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { getErrorCode, idSchema, timestampSchema } from '@deckroam/domain';
import { z } from 'zod';

import { runInTemporaryDirectory } from '../../temporary-directory';
import type { MediaStore } from '../media-store';

const passSchema = z.object({
  orgId: idSchema,
  startedAt: timestampSchema,
  phase: z.enum(['documents', 'versions', 'links', 'sweep', 'unmark', 'staging', 'finished']),
  /** Identifies the last record that the phase has scanned. */
  cursor: z.string().nullable(),
  /** The hashes of the stored files that no scanned record refers to. */
  candidates: z.array(z.string()).transform((hashes) => new Set(hashes)),
});

/** The state of one organisation's collection. It is too large for a Firestore record. */
export type CollectionPass = z.output<typeof passSchema>;

function getCheckpointKey(orgId: string): string {
  return `collection/${orgId}/checkpoint.json`;
}

export function saveCheckpoint(mediaStore: MediaStore, pass: CollectionPass): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'checkpoint.json');
    await writeFile(path, JSON.stringify({ ...pass, candidates: [...pass.candidates] }));
    const id = getCheckpointKey(pass.orgId);
    await mediaStore.put({ id, path, contentType: 'application/json' });
  });
}

/** Returns null when no pass is unfinished. */
export async function loadCheckpoint(
  mediaStore: MediaStore,
  orgId: string,
): Promise<CollectionPass | null> {
  try {
    return passSchema.parse(await json(await mediaStore.read(getCheckpointKey(orgId))));
  } catch (error) {
    if (getErrorCode(error) === 'not-found') return null;
    throw error;
  }
}

export function deleteCheckpoint(mediaStore: MediaStore, orgId: string): Promise<void> {
  return mediaStore.delete(getCheckpointKey(orgId));
}
