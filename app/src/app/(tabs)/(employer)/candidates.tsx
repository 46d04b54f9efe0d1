export { CandidateSearchScreen as default } from '@/features/candidates/search-screen';
