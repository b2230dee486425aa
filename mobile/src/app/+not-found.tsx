export { UnknownRouteScreen as default } from '@/components/navigation/unknown-route-screen';
