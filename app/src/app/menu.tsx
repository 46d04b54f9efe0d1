export { MenuScreen as default } from '@/features/navigation/menu-screen';
