import type { Attachment, Presentation, Team, User } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';

import { createRecordId } from './content';
import { seedConversation, seedTeamConversation } from './conversations';
import type { Deck } from './decks/deck';
import { PRICE_GUIDE } from './decks/price-guide';
import { RETAIL_CASE_STUDY } from './decks/retail-case-study';
import { SERVICE_PLANS } from './decks/service-plans';

interface DemoOrganisation {
  manager: User;
  rep: User;
  /** The team of `manager` and `rep`. */
  team: Team;
  members: User[];
}

/** Creates a team, a group and a direct conversation. The first two have unread messages. */
export async function seedDemoConversations(
  context: ServerContext,
  { manager, rep, team, members }: DemoOrganisation,
  presentations: Map<Deck, Presentation>,
): Promise<void> {
  const otherReps = members.filter(({ id, role }) => role === 'rep' && id !== rep.id);
  const teammate = otherReps.find(({ teamIds }) => teamIds.includes(team.id));
  const otherTeamRep = otherReps.find(({ teamIds }) => !teamIds.includes(team.id));
  if (!teammate || !otherTeamRep) throw new Error('members needs another rep in each of two teams');

  function createAttachments(deck: Deck): Attachment[] {
    const presentation = presentations.get(deck);
    if (!presentation) throw new Error(`${deck.title} is not published`);
    return [{ kind: 'presentation', id: presentation.id, title: presentation.title }];
  }

  await seedTeamConversation(context, team.id, [
    {
      sender: manager,
      daysAgo: 3,
      minutesAgo: 95,
      text: 'New prices are on their way. Hold any quotes that can wait.',
    },
    { sender: teammate, daysAgo: 3, minutesAgo: 80, text: 'Do signed quotes keep the old price?' },
    { sender: manager, daysAgo: 3, minutesAgo: 76, text: 'Yes, for 60 days.' },
    { sender: rep, daysAgo: 1, minutesAgo: 20, text: 'Example Foods has agreed to a survey.' },
    { sender: teammate, daysAgo: 1, minutesAgo: 14, text: 'Well done! That’s a big roof.' },
    {
      sender: manager,
      minutesAgo: 42,
      text: 'The new price guide is live. Slide 4 changed.',
      attachments: createAttachments(PRICE_GUIDE),
    },
    { sender: rep, minutesAgo: 35, text: 'Thanks, showing it at 2.' },
    { sender: rep, minutesAgo: 34, text: 'They asked about batteries too.' },
    {
      sender: teammate,
      minutesAgo: 9,
      text: 'Start with the peak-rate savings. That worked for me.',
      isUnread: true,
    },
  ]);

  const group = {
    conversationId: createRecordId(rep),
    title: 'Example Stores bid',
    memberIds: [manager.id, otherTeamRep.id],
  };
  await seedConversation(context, rep, { kind: 'group', ...group }, [
    {
      sender: rep,
      daysAgo: 4,
      minutesAgo: 60,
      text: 'They have stores in both regions, so let’s bid together. This is what they’ve seen.',
      attachments: createAttachments(RETAIL_CASE_STUDY),
    },
    { sender: otherTeamRep, daysAgo: 4, minutesAgo: 31, text: 'I can take the southern sites.' },
    // Not assigned to the rep's team, which shows that an attachment grants no access.
    {
      sender: otherTeamRep,
      daysAgo: 1,
      minutesAgo: 130,
      text: '',
      attachments: createAttachments(SERVICE_PLANS),
      isUnread: true,
    },
    {
      sender: manager,
      daysAgo: 1,
      minutesAgo: 110,
      text: 'Let’s include five years of servicing.',
      isUnread: true,
    },
  ]);

  await seedConversation(context, rep, { kind: 'direct', userId: manager.id }, [
    {
      sender: rep,
      daysAgo: 2,
      minutesAgo: 50,
      text: 'Café Example has two other quotes. Can I offer free monitoring?',
    },
    { sender: manager, daysAgo: 2, minutesAgo: 38, text: 'Yes, for the first year.' },
    {
      sender: rep,
      daysAgo: 2,
      minutesAgo: 36,
      text: 'Thanks. I’ll call after their board meeting.',
    },
  ]);
}
