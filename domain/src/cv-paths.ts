export type CvExportSource = 'resume' | 'application' | 'candidate';

export const CV_IMPORT_PATH = '/api/cv/import';

export function getCvExportPath(source: CvExportSource, id: string): string {
  return `/api/cv/export/${source}/${id}`;
}
