export { ScriptErrorsScreen as default } from '@/components/script-errors/script-errors-screen';
