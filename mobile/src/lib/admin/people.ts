import {
  type Assignment,
  canManageContent,
  foldText,
  getUserStatus,
  ROLE_NAMES,
  type Team,
  type User,
  type UserStatus,
} from '@deckroam/domain';

import { formatCount } from '@/lib/format';

export interface Person extends User {
  status: UserStatus;
  teamNames: string[];
  searchText: string;
}

export type PeopleFilter = 'all' | Exclude<UserStatus, 'deleted'>;

/** Compares folded text directly: `localeCompare` is too slow on Hermes for thousands of names. */
function sortBySearchText<Item extends { searchText: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

export function sortTeams(teams: Team[]): (Team & { searchText: string })[] {
  return sortBySearchText(teams.map((team) => ({ ...team, searchText: foldText(team.name) })));
}

/** Sorted by name, and searchable by name, address, role and team. */
export function listPeople(users: User[], teams: Team[]): Person[] {
  const teamNamesById = new Map(teams.map(({ id, name }) => [id, name]));
  return sortBySearchText(
    users.map((user) => {
      const teamNames = user.teamIds.flatMap((teamId) => teamNamesById.get(teamId) ?? []);
      const terms = [user.displayName, user.email, ROLE_NAMES[user.role], ...teamNames];
      // A new line sorts before a space, so a name precedes the longer names that start with it.
      const searchText = terms.map(foldText).join('\n');
      return { ...user, status: getUserStatus(user), teamNames, searchText };
    }),
  );
}

/** Deleted accounts count as deactivated, so that their content can be found and transferred. */
export function filterPeople(people: Person[], filter: PeopleFilter): Person[] {
  if (filter === 'all') return people.filter(({ status }) => status !== 'deleted');
  if (filter === 'deactivated') return people.filter(({ active }) => !active);
  return people.filter(({ status }) => status === filter);
}

/** An invited administrator does not count, because they may never sign in. */
export function isLastAdministrator(person: Person, people: Person[]): boolean {
  const administrators = filterPeople(people, 'active').filter(({ role }) => role === 'admin');
  return administrators.length === 1 && administrators[0]?.id === person.id;
}

/** A rep can receive links, but not presentations or documents. */
export function listRecipients(people: Person[], ownerId: string, hasContent: boolean): Person[] {
  return filterPeople(people, 'active').filter(
    (person) => person.id !== ownerId && (!hasContent || canManageContent(person)),
  );
}

export type ContentItem = Assignment & { createdBy: string };

/** Returns text such as "2 presentations and 1 document", or null when nothing matches. */
export function describeContent(
  content: { presentations: ContentItem[]; documents: ContentItem[] },
  isMatch: (item: ContentItem) => boolean,
): string | null {
  const presentationCount = content.presentations.filter(isMatch).length;
  const documentCount = content.documents.filter(isMatch).length;
  const parts = [
    presentationCount > 0 && formatCount(presentationCount, 'presentation'),
    documentCount > 0 && formatCount(documentCount, 'document'),
  ];
  return parts.filter(Boolean).join(' and ') || null;
}

export function listMembers(people: Person[], teamId: string): Person[] {
  return people.filter(({ active, teamIds }) => active && teamIds.includes(teamId));
}
