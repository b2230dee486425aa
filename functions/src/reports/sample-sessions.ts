import type { Firestore } from 'firebase-admin/firestore';

/** The latest Session that contains a hashed text. The text is read from it. */
export interface Sample {
  sessionId: string;
  startedAt: number;
}

/** Orders samples newest first, and equal times by id. */
export function compareSamples(first: Sample, second: Sample): number {
  return second.startedAt - first.startedAt || first.sessionId.localeCompare(second.sessionId);
}

export function selectLatestSample(first: Sample, second: Sample): Sample {
  return compareSamples(first, second) <= 0 ? first : second;
}

/** Reads `field` of each sample's Session once, and returns the values by Session id. */
export async function readSampleField(
  firestore: Firestore,
  samples: Sample[],
  field: 'slideViews' | 'captures',
): Promise<Map<string, unknown>> {
  if (samples.length === 0) return new Map();
  const sessionIds = new Set(samples.map(({ sessionId }) => sessionId));
  const sessions = await firestore.getAll(
    ...[...sessionIds].map((id) => firestore.collection('sessions').doc(id)),
    { fieldMask: [field] },
  );
  return new Map(sessions.map((session) => [session.id, session.get(field)]));
}
