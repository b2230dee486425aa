import { useAction } from './use-action';
import { useWorkspace } from './use-workspace';

/** The pull-to-refresh props of a list. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const workspace = useWorkspace();
  const refresh = useAction(() => workspace.refresh());
  return { refreshing: refresh.isPending, onRefresh: refresh.run };
}
