import { z } from 'zod';

import { countSchema, createTextSchema, emptySchema, idSchema, timeZoneSchema } from './fields';
import { latePersonalisationSchema, lateSessionSchema } from './late-records';
import { LIMITS } from './limits';
import { organisationSchema, roleSchema, teamSchema, userSchema } from './records/organisation';

const userKeySchema = z.object({ userId: idSchema });
const userOutputSchema = z.object({ user: userSchema });
const teamIdsSchema = z.array(idSchema).max(LIMITS.teamsPerUser);
const memberIdsSchema = z.array(idSchema).max(LIMITS.teamMemberChangeCount);

/** The name of a team or an organisation. */
export const nameSchema = createTextSchema(LIMITS.titleLength).min(1, 'Enter a name.');

const invitationResultSchema = z.object({
  /** Trimmed and in lower case. */
  email: z.string(),
  status: z.enum([
    'invited',
    'already-invited',
    /** An active or deactivated user of the caller's organisation. */
    'already-member',
    /** Cannot join this organisation. The reason is not given. */
    'unavailable',
    'invalid',
    /** Past `LIMITS.invitationsPerDay`. */
    'limit-reached',
  ]),
});
export type InvitationResult = z.infer<typeof invitationResultSchema>;

/** For administrators, except the last two. */
export const administrationCallables = {
  /** Returns one result for each distinct address, in order. */
  inviteUsers: {
    input: z.object({
      emails: z.array(z.string().max(1_000)).min(1).max(LIMITS.invitationsPerRequest),
      role: roleSchema,
      teamIds: teamIdsSchema,
    }),
    output: z.object({ results: z.array(invitationResultSchema) }),
  },

  /** Sends nothing within `INVITATION_RESEND_INTERVAL_MS` of `invitedAt`. */
  resendInvitation: { input: userKeySchema, output: userOutputSchema },

  /** Deletes the invited user, which frees the address. */
  cancelInvitation: { input: userKeySchema, output: emptySchema },

  /** An omitted field keeps its value. */
  updateUser: {
    input: userKeySchema.extend({ role: roleSchema.optional(), teamIds: teamIdsSchema.optional() }),
    output: userOutputSchema,
  },

  setUserActive: { input: userKeySchema.extend({ active: z.boolean() }), output: userOutputSchema },

  /** Creates or renames. A new `teamId` starts with the caller's id and an underscore. */
  saveTeam: {
    input: z.object({ teamId: idSchema, name: nameSchema }),
    output: z.object({ team: teamSchema }),
  },

  /** A trigger then removes the id from users and assignments. */
  deleteTeam: { input: z.object({ teamId: idSchema }), output: emptySchema },

  /** Returns the users that the input names. */
  setTeamMembers: {
    input: z.object({
      teamId: idSchema,
      addedUserIds: memberIdsSchema,
      removedUserIds: memberIdsSchema,
    }),
    output: z.object({ users: z.array(userSchema) }),
  },

  /** An omitted field keeps its value. */
  updateOrganisation: {
    input: z.object({ name: nameSchema.optional(), timeZone: timeZoneSchema.optional() }),
    output: z.object({ organisation: organisationSchema }),
  },

  /**
   * Moves one page of a user's documents, presentations, drafts and links: repeat it until
   * `isComplete`. The recipient is active and has signed in. A rep can receive only links.
   */
  transferContent: {
    input: z.object({ fromUserId: idSchema, toUserId: idSchema }),
    output: z.object({ transferredCount: countSchema, isComplete: z.boolean() }),
  },

  /** A presentation moves with its draft. The `id` of a link is its EmailSend's. */
  transferItem: {
    input: z.object({
      kind: z.enum(['presentation', 'document', 'link']),
      id: idSchema,
      toUserId: idSchema,
    }),
    output: emptySchema,
  },

  /** Removes the caller's name, address and sign-in. The organisation keeps their records. */
  deleteAccount: { input: emptySchema, output: emptySchema },

  /**
   * Stores the caller's queued records, all or none, for `LATE_UPLOAD_PERIOD_MS` after their
   * deactivation. Accepts a token with a stale role, and skips each record that exists.
   */
  uploadLateSessions: {
    input: z.object({
      sessions: z.array(lateSessionSchema).max(LIMITS.lateRecordsPerRequest),
      personalisations: z.array(latePersonalisationSchema).max(LIMITS.lateRecordsPerRequest),
    }),
    output: emptySchema,
  },
};
