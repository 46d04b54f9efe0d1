export { OperatorArticlesScreen as default } from '@/features/prep/operator-list-screen';
