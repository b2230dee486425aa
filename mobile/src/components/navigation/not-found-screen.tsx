import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

import { navigateBack } from './navigate-back';

export function NotFoundScreen({
  title = 'There’s nothing here',
  message = 'This link doesn’t lead anywhere in Deckroam.',
}) {
  return (
    <StackScreen onBack={navigateBack}>
      <ScreenScrollView>
        <EmptyState icon="slash" tone="neutral" title={title} message={message} />
      </ScreenScrollView>
    </StackScreen>
  );
}
