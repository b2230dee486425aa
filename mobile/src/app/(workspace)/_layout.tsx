export { WorkspaceNavigator as default } from '@/components/navigation/workspace-navigator';

/** A deep link opens with the tabs beneath it, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
