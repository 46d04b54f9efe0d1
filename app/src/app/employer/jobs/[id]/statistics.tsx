export { StatisticsScreen as default } from '@/features/desk/statistics-screen';
