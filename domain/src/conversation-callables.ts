import { z } from 'zod';

import { createTextSchema, emptySchema, idSchema } from './fields';
import { LIMITS } from './limits';
import { conversationSchema } from './records/conversation';

/** The empty string means that the members' names stand for it. */
const groupTitleSchema = createTextSchema(LIMITS.titleLength);
const groupUserIdsSchema = z.array(idSchema).max(LIMITS.groupMemberCount);

export const conversationCallables = {
  /**
   * Returns the caller's conversation, creating it if it is absent. The caller is a member of a new
   * one. A new group omits inactive users, and an existing group keeps its title and members.
   */
  ensureConversation: {
    input: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('direct'), userId: idSchema }),
      z.object({
        kind: z.literal('group'),
        conversationId: idSchema,
        title: groupTitleSchema,
        memberIds: groupUserIdsSchema.min(1),
      }),
    ]),
    output: z.object({ conversation: conversationSchema }),
  },

  /** Renames a group and adds members. For any of its members. */
  updateGroup: {
    input: z.object({
      conversationId: idSchema,
      title: groupTitleSchema.optional(),
      addedUserIds: groupUserIdsSchema,
    }),
    output: z.object({ conversation: conversationSchema }),
  },

  leaveGroup: { input: z.object({ conversationId: idSchema }), output: emptySchema },
};
