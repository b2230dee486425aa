/** What the users have done and been told, independent of the app's state. */
export interface Model {
  userIds: string[];
  /** The notes, subject or text of each submitted Session, email and message. Each is unique. */
  submittedTexts: Set<string>;
  /** The subset whose save the app confirmed. */
  confirmedTexts: Set<string>;
}

/** Returns a text that identifies its owner, so that a leak is detectable. */
export function createOwnedText(userId: string, name: string): string {
  return `${name} by ${userId}`;
}
