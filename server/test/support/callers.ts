export const SEEKERS = ['seeker', 'otherSeeker'];
export const EMPLOYERS = ['employer', 'otherEmployer'];
export const USERS = [...SEEKERS, ...EMPLOYERS, 'roleless', 'operator'];
export const SESSIONS = [...USERS, 'suspended'];
export const EVERYONE = [...SESSIONS, 'guest'];
