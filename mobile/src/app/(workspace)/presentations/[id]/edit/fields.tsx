export { FieldsScreen as default } from '@/components/editor/fields-screen';
