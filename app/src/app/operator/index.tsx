export { ConsoleScreen as default } from '@/features/operator/console-screen';
