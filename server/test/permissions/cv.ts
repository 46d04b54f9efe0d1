import { CV_IMPORT_PATH, getCvExportPath } from '@portal/domain/cv-paths';
import { postFile } from '../../../test/builders';
import { createCandidate } from '../../../test/candidate-builders';
import { buildDocx, CV_WITHOUT_SUMMARY } from '../../../test/cv-files';
import { EMPLOYERS, SEEKERS } from '../support/callers';

export default async function createEntries({ server, resume, application }) {
  const candidate = await createCandidate(server);
  return {
    'POST /api/cv/import': {
      allow: SEEKERS,
      request: (client) => postFile(client, CV_IMPORT_PATH, buildDocx(CV_WITHOUT_SUMMARY)),
    },
    'GET /api/cv/export/resume/:id': {
      allow: ['seeker'],
      request: (client) => client.fetch(getCvExportPath('resume', resume.id)),
    },
    'GET /api/cv/export/application/:id': {
      allow: ['employer', 'seeker'],
      request: (client) => client.fetch(getCvExportPath('application', application.id)),
    },
    'GET /api/cv/export/candidate/:id': {
      allow: EMPLOYERS,
      request: (client) => client.fetch(getCvExportPath('candidate', candidate.id)),
    },
  };
}
