export { SalesforceScreen as default } from '@/components/salesforce/salesforce-screen';
