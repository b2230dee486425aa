export { DeviceScreen as default } from '@/components/metrics/device-screen';
