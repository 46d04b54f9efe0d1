export { ResumeEditorScreen as default } from '@/features/resumes/editor-screen';
