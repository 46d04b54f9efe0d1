export { redirectSystemPath } from '@/features/sharing/deep-links';
