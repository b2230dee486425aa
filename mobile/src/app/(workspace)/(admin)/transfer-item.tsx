export { TransferItemScreen as default } from '@/components/admin/transfer/transfer-item-screen';
