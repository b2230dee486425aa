import {
  AppError,
  createDayFormatter,
  DAY_MS,
  type DayRange,
  type ReportFilter,
  type User,
} from '@deckroam/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getRecord } from '../store/records';

/** Every time zone's offset is a multiple of this, so a day cannot change within one interval. */
const OFFSET_INTERVAL_MS = 15 * 60_000;

const NAME_FIELDS = { users: 'displayName', presentations: 'title' } as const;

/** The users or presentations that a filter selects, and their names. Reads each one once. */
class Selection {
  /** Null selects all. */
  ids: ReadonlySet<string> | null;
  private readonly names = new Map<string, string>();

  constructor(
    private readonly firestore: Firestore,
    private readonly orgId: string,
    private readonly collection: keyof typeof NAME_FIELDS,
    id: string | null | undefined,
  ) {
    this.ids = id ? new Set([id]) : null;
  }

  /** Keeps only the documents whose array `field` contains `value`, and of users only the active. */
  async restrictTo(field: string, value: string | null | undefined): Promise<void> {
    if (!value) return;
    const nameField = NAME_FIELDS[this.collection];
    let query: Query = this.firestore
      .collection(this.collection)
      .where('orgId', '==', this.orgId)
      .where(field, 'array-contains', value);
    if (this.collection === 'users') query = query.where('active', '==', true);
    const { docs } = await query.select(nameField).get();
    for (const document of docs) this.names.set(document.id, document.get(nameField));
    this.ids = new Set(docs.map(({ id }) => id).filter((id) => this.includes(id)));
  }

  includes(id: string): boolean {
    return this.ids === null || this.ids.has(id);
  }

  async loadNames(ids: string[]): Promise<void> {
    const missingIds = [...new Set(ids)].filter((id) => !this.names.has(id));
    if (missingIds.length === 0) return;
    const nameField = NAME_FIELDS[this.collection];
    const documents = await this.firestore.getAll(
      ...missingIds.map((id) => this.firestore.collection(this.collection).doc(id)),
      { fieldMask: ['orgId', nameField] },
    );
    for (const document of documents) {
      if (document.get('orgId') === this.orgId)
        this.names.set(document.id, document.get(nameField));
    }
  }

  /** Returns the empty string unless `id` was loaded and exists in the organisation. */
  getName(id: string): string {
    return this.names.get(id) ?? '';
  }
}

/** What the caller may see of what a filter selects. */
export interface ReportScope {
  orgId: string;
  timeZone: string;
  users: Selection;
  presentations: Selection;
  /** Returns the day of `time` in `timeZone`. */
  getDay(time: number): string;
}

/** Formatting is slow, so the result is cached for each `OFFSET_INTERVAL_MS`. */
function createCachedDayFormatter(timeZone: string): (time: number) => string {
  const formatDay = createDayFormatter(timeZone);
  const days = new Map<number, string>();
  return (time) => {
    const interval = Math.floor(time / OFFSET_INTERVAL_MS);
    const day = days.get(interval) ?? formatDay(time);
    days.set(interval, day);
    return day;
  };
}

export async function resolveScope(
  firestore: Firestore,
  caller: User,
  filter: ReportFilter,
): Promise<ReportScope> {
  const { orgId } = caller;
  const { userId, teamId } = caller.role === 'rep' ? { userId: caller.id, teamId: null } : filter;
  const users = new Selection(firestore, orgId, 'users', userId);
  const presentations = new Selection(firestore, orgId, 'presentations', filter.presentationId);
  const [organisation] = await Promise.all([
    getRecord(firestore, 'organisations', orgId),
    users.restrictTo('teamIds', teamId),
    presentations.restrictTo('tags', filter.tag),
  ]);
  if (!organisation) throw new AppError('not-found', `organisation ${orgId} does not exist`);
  const { timeZone } = organisation;
  return { orgId, timeZone, users, presentations, getDay: createCachedDayFormatter(timeZone) };
}

/** Returns bounds that contain `range` in every time zone. `endTime` is exclusive. */
export function getTimeBounds({ fromDay, toDay }: DayRange) {
  return { startTime: Date.parse(fromDay) - DAY_MS, endTime: Date.parse(toDay) + 2 * DAY_MS };
}

/** Without a presentation or tag filter, a send that holds only documents matches too. */
export function matchesRecord(
  { users, presentations }: ReportScope,
  userId: string,
  presentationIds: string[],
): boolean {
  return (
    users.includes(userId) &&
    (presentations.ids === null || presentationIds.some((id) => presentations.includes(id)))
  );
}
