import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

import { navigateBack } from './navigate-back';

export function NotFoundScreen({ title, message }: { title: string; message: string }) {
  return (
    <StackScreen onBack={navigateBack}>
      <ScreenScrollView>
        <EmptyState icon="slash" tone="neutral" title={title} message={message} />
      </ScreenScrollView>
    </StackScreen>
  );
}
