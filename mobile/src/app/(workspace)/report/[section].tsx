export { SectionScreen as default } from '@/components/reports/section-screen';
