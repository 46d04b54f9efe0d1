import { DEMO_EMAILS } from '../accounts';
import type { Demo } from '../demo';
import { generateSeeker } from '../generate-seeker';
import { ROLES } from '../roles';

const SEEKERS_PER_ROLE = 3;

export default async function seedSeekers(demo: Demo): Promise<void> {
  for (const role of ROLES) {
    for (let count = 0; count < SEEKERS_PER_ROLE; count++) {
      const index = demo.seekers.length;
      const isDemoAccount = index === 0;
      demo.setAge(demo.random.nextInteger(42, 80));
      const seeker = await demo.createUser(
        isDemoAccount ? DEMO_EMAILS.seeker : `seeker${index}@example.com`,
        'seeker',
      );
      const { profile, resume } = generateSeeker(
        demo.random,
        role,
        demo.today,
        isDemoAccount ? { state: 'LA', yearsExperience: 4 } : {},
      );
      await seeker.api.profiles.save(
        isDemoAccount ? { ...profile, fullName: 'Adaeze Okafor', openToWork: true } : profile,
      );
      const { id: resumeId } = await seeker.api.resumes.create(resume);
      if (isDemoAccount)
        await seeker.api.resumes.create({
          ...resume,
          title: 'Banking roles',
          skills: resume.skills.slice(0, 2),
        });
      demo.seekers.push({ ...seeker, role, resumeId });
    }
  }
}
