import { storeUpload } from '@portal/server/features/files/routes';
import { certificatePolicy } from '@portal/server/features/verification/certificate';
import sharp from 'sharp';
import { DEMO_EMAILS } from '../accounts';
import type { Demo, DemoUser } from '../demo';

const CERTIFICATE_SVG = `<svg width="420" height="300"><rect width="420" height="300" fill="ivory" stroke="green" stroke-width="16"/>
  <text x="210" y="155" text-anchor="middle" font-size="24" font-family="serif">Demo certificate</text></svg>`;

async function seedVerification(demo: Demo, operator: DemoUser): Promise<void> {
  const content = await sharp(Buffer.from(CERTIFICATE_SVG)).png().toBuffer();
  for (const [index, { viewer, api }] of demo.employers.entries()) {
    // The demo employer is among the unverified third, so that verification can be tried.
    if (index % 3 === 0) continue;
    const isPending = index === 1;
    demo.setAge(isPending ? 1 : 88 - index);
    const certificate = await storeUpload(demo.ctx, certificatePolicy, {
      viewer,
      name: 'certificate.png',
      content,
    });
    const { id } = await api.verification.request({
      cacNumber: `RC${9_900_000 + index}`,
      certificateKey: certificate.key,
    });
    if (!isPending)
      await operator.api.operator.decideVerification({
        id,
        isApproved: true,
        reason: 'Your details match the CAC register.',
      });
  }
}

async function seedSuspectCompany(demo: Demo): Promise<void> {
  demo.setAge(45);
  const { viewer, api } = await demo.createUser('suspect@example.com', 'employer');
  const place = { state: 'LA', city: 'Ikeja' } as const;
  viewer.companyId = (
    await api.companies.save({
      ...place,
      name: 'Goldenpath Global Concepts',
      industry: 'recruitment',
      sizeBand: '1-10',
    })
  ).id;
  const description =
    'A multinational firm needs smart young people for many positions. No experience is needed. Come for our briefing on Saturday.';
  for (const requirements of ['', 'Come with ₦5,000 for your registration form.']) {
    demo.setAge(requirements ? 0.5 : 6);
    await api.jobs.publish(
      await api.jobs.create({
        ...place,
        title: 'Office Staff',
        discipline: 'admin',
        description,
        requirements,
      }),
    );
  }
  demo.setAge(0.2);
  await demo.seekers[1]?.api.trust.report({
    target: 'company',
    targetId: viewer.companyId,
    reason: 'asked_for_money',
    details:
      'There was no interview. They wanted each of us to buy supplements and bring two friends.',
  });
}

export default async function seedTrust(demo: Demo): Promise<void> {
  demo.setAge(90);
  await seedVerification(demo, await demo.createUser(DEMO_EMAILS.operator, null));
  await seedSuspectCompany(demo);
}
