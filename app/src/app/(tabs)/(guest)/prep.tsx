export { PrepScreen as default } from '@/features/prep/prep-screen';
