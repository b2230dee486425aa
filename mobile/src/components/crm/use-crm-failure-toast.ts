import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '@/hooks/use-workspace';
import { logFailure } from '@/lib/async/log-failure';
import { dismissToast, showToast, type Toast, useToastStore } from '@/store/toast-store';

/** A client may be looking at these screens. */
const MEETING_PATHS = ['/present', '/end-meeting'];

/** Announces a failed request, again after each meeting and restart, until its summary is opened. */
export function useCrmFailureToast(): void {
  const { crmLogs } = useWorkspace();
  const pathname = usePathname();
  const requests = useStore(crmLogs.requests.store);
  const { id, contactName } = requests.find(({ isUnseenFailure }) => isUnseenFailure) ?? {};
  const isInMeeting = MEETING_PATHS.includes(pathname);
  const isSummaryOpen = pathname === `/meetings/${id}`;

  useEffect(() => {
    if (id === undefined || isInMeeting) return;
    if (isSummaryOpen) {
      crmLogs.markFailureSeen(id).catch(logFailure);
      return;
    }
    const toast: Toast = {
      tone: 'danger',
      message: `Your meeting with ${contactName} wasn’t logged to CRM.`,
      action: { label: 'View', onPress: () => router.push(`/meetings/${id}`) },
    };
    showToast(toast);
    return () => {
      if (useToastStore.getState().toast === toast) dismissToast();
    };
  }, [crmLogs, id, contactName, isInMeeting, isSummaryOpen]);
}
