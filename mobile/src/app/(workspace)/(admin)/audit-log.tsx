export { AuditLogScreen as default } from '@/components/admin/audit/audit-log-screen';
