export { EmployerDashboardScreen as default } from '@/features/jobs/dashboard-screen';
