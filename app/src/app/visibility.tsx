export { VisibilityScreen as default } from '@/features/privacy/visibility-screen';
