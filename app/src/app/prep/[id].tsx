export { ArticleScreen as default } from '@/features/prep/article-screen';
