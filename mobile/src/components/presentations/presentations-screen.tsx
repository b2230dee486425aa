import { canManageContent } from '@deckroam/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { MeetingList } from '@/components/meetings/meeting-list';
import { UnfinishedMeetingNotice } from '@/components/meetings/unfinished-meeting-notice';
import { SyncBadge } from '@/components/sync/sync-badge';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { showErrorToast } from '@/store/show-error-toast';

import { PresentationGrid } from './presentation-grid';

const SEGMENTS = [
  { value: 'presentations', label: 'Presentations' },
  { value: 'meetings', label: 'Meetings' },
] as const;

export function PresentationsScreen() {
  const { drafts } = useWorkspace();
  const user = useUser();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = params.segment === 'meetings' ? 'meetings' : 'presentations';

  async function createPresentation(): Promise<void> {
    const id = await drafts.create({
      title: '',
      tags: [],
      slides: [],
      personalFields: [],
      expiresAt: null,
    });
    router.push(`/presentations/${id}/edit`);
  }

  const header = (
    <>
      <SegmentedControl
        label="View"
        options={SEGMENTS}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      <UnfinishedMeetingNotice />
    </>
  );

  return (
    <TabScreen
      title="Presentations"
      isWide
      trailing={<SyncBadge isCompact />}
      createAction={
        canManageContent(user) && segment === 'presentations'
          ? { label: 'New presentation', onPress: () => createPresentation().catch(showErrorToast) }
          : undefined
      }
    >
      {segment === 'meetings' ? (
        <MeetingList header={header} />
      ) : (
        <PresentationGrid header={header} />
      )}
    </TabScreen>
  );
}
