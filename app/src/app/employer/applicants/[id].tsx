export { ApplicantScreen as default } from '@/features/desk/applicant-screen';
