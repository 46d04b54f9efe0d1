import { createStringsHook } from '@/i18n';

export const useLegalStrings = createStringsHook('legal', {
  contact: 'Write to {{email}}',

  termsTitle: 'Terms of use',
  terms: `By using {{product}} you agree to these terms. You must be at least 18.

# What we do
We list jobs and pass applications and messages between seekers and employers, free of charge. We are not the employer, and cannot promise you a job or a hire. A verified badge means that we checked a CAC certificate. It is not a guarantee.

# Employers
- Post only real jobs that you have the right to offer.
- Never ask an applicant for money, airtime, a BVN, a PIN or bank details, here or anywhere else.
- Use a seeker’s details only to consider them for work. Do not sell or share them.
- Do not use another company’s name or logo.

# Job seekers
- Tell the truth in your profile, resumes and answers.
- Keep your sign-in codes to yourself.

# Everyone
We do not tolerate fraud, harassment, threats, hate, sexual content, unlawful discrimination or spam. Do not collect other people’s data in bulk, or report someone falsely. You own what you write, and allow us to show it to the people it is meant for.

# When rules are broken
You can report any job, company or message, and block anyone in a conversation. We may hold or remove a job and suspend an account. We tell the owner why, and they can appeal by writing to us. When we remove a company for fraud, we warn the people it reached.

# Ending
You can delete your account at any time in Settings. Nigerian law governs these terms.`,

  privacyTitle: 'Privacy notice',
  privacy: `This notice says what {{product}} holds about you, and why.

# What we hold
- Your e-mail address, to sign you in and send you notices.
- What you give us: your profile or company, resumes, files, jobs, applications, messages, saved searches and reports. We need these to provide the service.
- A random id for each device you sign in on, and its push address if you allow notifications.
- A scrambled form of your network address, to limit abuse and to count a job’s views.

We show no adverts, use no trackers and never sell your data. Our one cookie keeps you signed in. We read an imported CV on our own server.

# Who sees it
- An employer you apply to sees that resume, your answers, your e-mail address and your phone number.
- If you are open to work, employers can find your default resume. Your contact details stay hidden until you apply or share them. You can see who opened it, and hide from any company.
- Our team sees a message only when someone reports it.
- Our hosting and e-mail providers handle data for us. Push notifications pass through Expo, Google or Apple. Map pictures come from a map provider, which sees your network address. Some of these are outside Nigeria.

# Your location
We use it only when you ask for jobs near you. We store it only if you save that search as an alert.

# How long we keep it
We keep your data until you delete your account, and then erase it at once. Backups expire later, on their own schedule.

Deleting an account does not erase evidence of fraud. Reports, what was reported, and a company’s name and the list of whom it contacted stay for {{days}} days. If an account was suspended, we keep a keyed hash of its address so that it cannot sign up again.

# Your rights
Under the Nigeria Data Protection Act 2023 you can see, correct, download and erase your data, and object to its use. Settings lets you do most of this yourself. For anything else, write to us. You can also complain to the Nigeria Data Protection Commission.`,
});
