import type { ScriptError } from '@deckroam/domain';

export interface ScriptErrorGroup {
  newest: ScriptError;
  sessionCount: number;
}

/** Groups the records by slide and message. `records` and the result are newest first. */
export function groupScriptErrors(records: ScriptError[]): ScriptErrorGroup[] {
  const groups = new Map<string, { newest: ScriptError; sessionIds: Set<string> }>();
  for (const record of records) {
    const key = `${record.slideId} ${record.message}`;
    const group = groups.get(key) ?? { newest: record, sessionIds: new Set() };
    group.sessionIds.add(record.sessionId);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ newest, sessionIds }) => ({
    newest,
    sessionCount: sessionIds.size,
  }));
}
