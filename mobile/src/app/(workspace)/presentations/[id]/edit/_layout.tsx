export { EditorLayout as default } from '@/components/editor/editor-layout';
