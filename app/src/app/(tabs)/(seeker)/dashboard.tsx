export { SeekerDashboardScreen as default } from '@/features/profiles/dashboard-screen';
