export { TransferContentScreen as default } from '@/components/admin/transfer/transfer-content-screen';
