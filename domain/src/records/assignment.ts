import { z } from 'zod';

import { idSchema } from '../fields';
import { LIMITS } from '../limits';
import type { User } from './organisation';

export const assignmentSchema = z.object({
  assignedTeamIds: z.array(idSchema).max(LIMITS.assigneeCount),
  assignedUserIds: z.array(idSchema).max(LIMITS.assigneeCount),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export function isAssignedTo(item: Assignment, user: Pick<User, 'id' | 'teamIds'>): boolean {
  return (
    item.assignedUserIds.includes(user.id) ||
    item.assignedTeamIds.some((teamId) => user.teamIds.includes(teamId))
  );
}
