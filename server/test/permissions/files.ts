import sharp from 'sharp';
import { PDF_CONTENT, postFile, uploadFile } from '../../../test/builders';
import { EMPLOYERS, EVERYONE, SEEKERS } from '../support/callers';

export default async function createEntries({ employer, seeker, pdfKey }) {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const logoKey = await uploadFile(employer, 'logo', image);
  const unsentPdfKey = await uploadFile(seeker, 'resume');
  return {
    'POST /api/files/logo': {
      allow: EMPLOYERS,
      request: (client) => postFile(client, '/api/files/logo', image),
    },
    'POST /api/files/resume': {
      allow: SEEKERS,
      request: (client) => postFile(client, '/api/files/resume', PDF_CONTENT),
    },
    'GET /api/files/logo/:key': {
      allow: ['guest', ...EVERYONE],
      request: (client) => client.fetch(`/api/files/logo/${logoKey}`),
    },
    'GET /api/files/resume/:key (sent with an application)': {
      allow: ['employer', 'seeker'],
      request: (client) => client.fetch(`/api/files/resume/${pdfKey}`),
    },
    'GET /api/files/resume/:key (not sent)': {
      allow: ['seeker'],
      request: (client) => client.fetch(`/api/files/resume/${unsentPdfKey}`),
    },
  };
}
