import { type EmailActivity, getAnswerKey } from '@deckroam/domain';
import { renderNoticePage, renderViewerPage, type ViewerItem } from '@deckroam/player/viewer';

import type { ServerContext } from '../server-context';
import { describeSlide } from './describe-slides';
import type { Share } from './resolve-share';
import { loadShownSlides, type ShownSlide } from './shown-slides';
import { getRecord } from '../store/records';

function describeItem(
  context: ServerContext,
  share: Share,
  { itemIndex, slides }: { itemIndex: number; slides: ShownSlide[] },
  activity: EmailActivity | undefined,
): ViewerItem | undefined {
  const [item, linkItem] = [share.send.items[itemIndex], share.link.items[itemIndex]];
  const [slide] = slides;
  if (!item || !linkItem || !slide) return undefined;

  const changedAnswers = activity?.answers.filter((answer) => answer.itemIndex === itemIndex) ?? [];
  const answers = new Map(
    [...item.captures, ...changedAnswers].map(({ key, value }) => [key, { key, value }]),
  );
  // An HTML5 slide can read any value or answer. Text boxes are filled on the server.
  const hasHtmlSlide = slides.some(({ page }) => page?.html);
  const questionKeys = new Set(
    slides.flatMap(({ question }) => (question ? getAnswerKey(question) : [])),
  );
  return {
    itemIndex,
    title: linkItem.title,
    noun: item.kind === 'document' ? 'Page' : 'Slide',
    slideCount: slides.length,
    liveSlideIndexes: slides.flatMap(({ page }, index) => (!page || page.html ? index : [])),
    firstSlide: describeSlide(context, share, { itemIndex, slides, slide }),
    values: hasHtmlSlide ? item.values : {},
    answers: [...answers.values()].filter(({ key }) => hasHtmlSlide || questionKeys.has(key)),
  };
}

/** Returns the viewer's page, which holds only the first slide of each available item. */
export async function renderViewer(context: ServerContext, share: Share): Promise<string> {
  const { send, sender, organisation, viewerUrl, isPreview } = share;
  const [activity, ...contents] = await Promise.all([
    getRecord(context.firestore, 'emailActivities', send.id),
    ...share.availableItemIndexes.map(async (itemIndex) => ({
      itemIndex,
      slides: await loadShownSlides(context, share, itemIndex),
    })),
  ]);
  const [firstItem, ...otherItems] = contents.flatMap(
    (content) => describeItem(context, share, content, activity) ?? [],
  );
  if (!firstItem) return renderNoticePage({ kind: 'withdrawn' });

  return renderViewerPage({
    viewerUrl,
    isPreview,
    items: [firstItem, ...otherItems],
    publicUrl: context.publicUrl,
    senderName: sender.displayName,
    organisationName: organisation.name,
    subject: send.subject,
    replyAddress: sender.active ? sender.email : undefined,
  });
}
