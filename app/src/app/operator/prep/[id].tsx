export { ArticleEditorScreen as default } from '@/features/prep/editor-screen';
