import { type Assignment, foldText, isAssignedTo, type Team, type User } from '@deckroam/domain';

export type Assignee = { id: string; name: string; searchText: string } & (
  { kind: 'team'; memberCount: number } | { kind: 'user'; email: string; teams: Team[] }
);

const ID_FIELDS = { team: 'assignedTeamIds', user: 'assignedUserIds' } as const;

export function isSelected(assignment: Assignment, { kind, id }: Assignee): boolean {
  return assignment[ID_FIELDS[kind]].includes(id);
}

export function toggleAssignee(assignment: Assignment, assignee: Assignee): Assignment {
  const field = ID_FIELDS[assignee.kind];
  const ids = isSelected(assignment, assignee)
    ? assignment[field].filter((id) => id !== assignee.id)
    : [...assignment[field], assignee.id];
  return { ...assignment, [field]: ids };
}

/** Compares folded text directly: `localeCompare` is too slow on Hermes for thousands of names. */
function sortAssignees(assignees: Assignee[], assignment: Assignment): Assignee[] {
  const sorted = [...assignees].sort((first, second) =>
    first.searchText < second.searchText ? -1 : 1,
  );
  return [
    ...sorted.filter((assignee) => isSelected(assignment, assignee)),
    ...sorted.filter((assignee) => !isSelected(assignment, assignee)),
  ];
}

/** Lists teams, then users. In each group those in `assignment` come first, then by name. */
export function listAssignees(teams: Team[], users: User[], assignment: Assignment): Assignee[] {
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const memberCounts = new Map<string, number>();
  for (const teamId of users.flatMap((user) => user.teamIds)) {
    memberCounts.set(teamId, (memberCounts.get(teamId) ?? 0) + 1);
  }

  const teamAssignees = teams.map<Assignee>(({ id, name }) => ({
    kind: 'team',
    id,
    name,
    searchText: foldText(name),
    memberCount: memberCounts.get(id) ?? 0,
  }));
  const userAssignees = users.map<Assignee>(({ id, displayName, email, teamIds }) => ({
    kind: 'user',
    id,
    name: displayName,
    searchText: foldText(`${displayName} ${email}`),
    email,
    teams: teamIds.flatMap((teamId) => teamsById.get(teamId) ?? []),
  }));
  return [...sortAssignees(teamAssignees, assignment), ...sortAssignees(userAssignees, assignment)];
}

/** Keeps the items whose folded `searchText` contains every word of `query`. */
export function searchAssignees<Item extends { searchText: string }>(
  assignees: Item[],
  query: string,
): Item[] {
  const words = foldText(query).split(/\s+/);
  return assignees.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

export function countReachedUsers(assignment: Assignment, users: User[]): number {
  return users.filter((user) => isAssignedTo(assignment, user)).length;
}

export function isSameAssignment(first: Assignment, second: Assignment): boolean {
  return Object.values(ID_FIELDS).every(
    (field) => [...first[field]].sort().join() === [...second[field]].sort().join(),
  );
}
