export { ForYouScreen as default } from '@/features/alerts/for-you-screen';
