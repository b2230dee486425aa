import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import type { TriggerSetup } from './trigger-setup';
import { CONVERSION_FUNCTION_TIMEOUT_SECONDS } from '../conversion/conversion-jobs';
import { runConversionJob } from '../conversion/run-conversion-job';
import { sweepConversionJobs } from '../conversion/sweep-conversion-jobs';
import { propagateDocumentEdit } from '../documents/propagate-document-edit';
import { collectMedia } from '../media/collection/collect-media';
import { COLLECTION_FUNCTION_TIMEOUT_SECONDS } from '../media/collection/deletion-marks';

export function createContentTriggers(
  { getContext, options, triggerOptions }: TriggerSetup,
  isConversionInContainer?: Expression<boolean>,
) {
  return {
    runConversionJob: onDocumentCreated(
      {
        ...triggerOptions,
        document: 'conversionJobs/{documentId}',
        omit: isConversionInContainer,
        // The source and the page images are temporary files, which count as memory.
        memory: '4GiB',
        cpu: 4,
        concurrency: 1,
        timeoutSeconds: CONVERSION_FUNCTION_TIMEOUT_SECONDS,
      },
      (event) => runConversionJob(getContext(), event.params.documentId),
    ),

    sweepConversionJobs: onSchedule({ ...options, schedule: 'every 5 minutes' }, () =>
      sweepConversionJobs(getContext()),
    ),

    propagateDocumentEdit: onDocumentUpdated(
      { ...triggerOptions, document: 'documents/{documentId}' },
      ({ data }) =>
        data && propagateDocumentEdit(getContext(), data.before.data(), data.after.data()),
    ),

    collectMedia: onSchedule(
      {
        ...options,
        schedule: 'every 60 minutes',
        // A pass holds the hash of every file of one organisation.
        memory: '2GiB',
        timeoutSeconds: COLLECTION_FUNCTION_TIMEOUT_SECONDS,
      },
      () => collectMedia(getContext()),
    ),
  };
}
