export { VersionSlidesScreen as default } from '@/components/versions/version-slides-screen';
