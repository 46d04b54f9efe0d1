export { EditJobScreen as default } from '@/features/jobs/editor-screen';
