import { LIMITS, type ScriptError, truncateText } from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { RunningSession } from '@/lib/sessions/running-session';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

import { redactMessage } from './redact-message';

export const MAXIMUM_SESSION_REPORT_COUNT = 10;
export const MAXIMUM_QUEUED_REPORT_COUNT = 100;

interface SlideError {
  slide: { id: string; title: string };
  message: string;
  /** The personal values and answers, which the report must not contain. */
  privateValues: string[];
}

/** Queues each distinct script error of one Session for the presentation's owner. */
export class ScriptErrorReporter {
  private readonly reportedKeys = new Set<string>();

  constructor(
    private readonly context: UserContext,
    private readonly queue: WriteQueue,
    private readonly session: Pick<RunningSession, 'id' | 'presentationId' | 'presentationVersion'>,
  ) {}

  /** Drops the error when a limit is reached. Never rejects. */
  async report({ slide, message, privateValues }: SlideError): Promise<void> {
    if (this.isLimitReached()) return;
    const text = truncateText(redactMessage(message, privateValues), LIMITS.scriptErrorLength);
    const key = `${slide.id} ${text}`;
    if (this.reportedKeys.has(key)) return;
    this.reportedKeys.add(key);

    const { user } = this.context.profile.getState();
    const record: ScriptError = {
      id: this.context.createRecordId(),
      orgId: user.orgId,
      userId: user.id,
      sessionId: this.session.id,
      presentationId: this.session.presentationId,
      presentationVersion: this.session.presentationVersion,
      slideId: slide.id,
      slideTitle: truncateText(slide.title, LIMITS.titleLength),
      message: text,
      occurredAt: this.context.services.clock.getTime(),
    };
    const operation = { type: 'report', collection: 'scriptErrors', record } as const;
    await this.queue.add({ id: record.id, title: 'Slide error', operation }).catch(logFailure);
  }

  private isLimitReached(): boolean {
    if (this.reportedKeys.size >= MAXIMUM_SESSION_REPORT_COUNT) return true;
    const queuedReports = this.queue.items
      .listValues()
      .filter(({ operation }) => operation.type === 'report');
    return queuedReports.length >= MAXIMUM_QUEUED_REPORT_COUNT;
  }
}
