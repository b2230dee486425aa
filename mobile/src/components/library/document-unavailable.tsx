import { NotFoundScreen } from '@/components/navigation/not-found-screen';

export function DocumentUnavailable() {
  return (
    <NotFoundScreen
      title="This document isn’t available"
      message="It was removed, or it’s no longer assigned to you."
    />
  );
}
