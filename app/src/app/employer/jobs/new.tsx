export { NewJobScreen as default } from '@/features/jobs/editor-screen';
