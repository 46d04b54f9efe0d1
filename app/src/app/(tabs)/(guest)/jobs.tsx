export { FeedScreen as default } from '@/features/jobs/feed-screen';
