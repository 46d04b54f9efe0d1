import { logoPolicy } from '@portal/server/features/companies/logo';
import { storeUpload } from '@portal/server/features/files/routes';
import sharp from 'sharp';
import { DEMO_EMAILS } from '../accounts';
import { COMPANIES } from '../companies';
import type { Demo } from '../demo';

const LOGO_COLORS = [
  '#C2410C',
  '#1D4ED8',
  '#7C2D12',
  '#0F766E',
  '#A16207',
  '#6D28D9',
  '#BE123C',
  '#334155',
  '#4D7C0F',
];
const LOGO_SHAPES = [
  'M16 48C16 28 28 16 48 16c0 20-12 32-32 32z',
  'M16 16h14v14H16zM34 34h14v14H34zM34 23a7 7 0 1 1 0 .1z',
  'M10 46l15-26 8 13 6-9 15 22z',
  'M27 14h10v13h13v10H37v13H27V37H14V27h13z',
  'M14 18h10l12 14-12 14H14l12-14zM30 18h10l12 14-12 14H30l12-14z',
  'M14 38a18 18 0 0 1 36 0zM14 42h36v5H14z',
  'M32 12c9 11 14 18 14 25a14 14 0 0 1-28 0c0-7 5-14 14-25z',
];

function drawLogo(index: number): Promise<Buffer> {
  const background = `<rect width="64" height="64" fill="${LOGO_COLORS[index % LOGO_COLORS.length]}"/>`;
  const shape = `<path fill="white" d="${LOGO_SHAPES[index % LOGO_SHAPES.length]}"/>`;
  return sharp(
    Buffer.from(`<svg viewBox="0 0 64 64" width="128" height="128">${background}${shape}</svg>`),
  )
    .png()
    .toBuffer();
}

export default async function seedCompanies(demo: Demo): Promise<void> {
  demo.setAge(90);
  for (const [index, company] of COMPANIES.entries()) {
    const employer = await demo.createUser(
      index === 0 ? DEMO_EMAILS.employer : `employer${index}@example.com`,
      'employer',
    );
    const hasLogo = index % 5 !== 4;
    const logo = hasLogo
      ? await storeUpload(demo.ctx, logoPolicy, {
          viewer: employer.viewer,
          name: 'logo.png',
          content: await drawLogo(index),
        })
      : undefined;
    const subdomain = company.name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z]/g, '');
    const { id } = await employer.api.companies.save({
      ...company,
      logoKey: logo?.key,
      address: `${demo.random.nextInteger(2, 80)} ${demo.random.pickOne(['Station Road', 'Unity Close', 'Commercial Avenue', 'Independence Way'])}`,
      website: `${subdomain}.example.com`,
    });
    employer.viewer.companyId = id;
    demo.employers.push(employer);
  }
}
