export const DEMO_EMAILS = {
  seeker: 'seeker@example.com',
  employer: 'employer@example.com',
  operator: 'operator@example.com',
};
