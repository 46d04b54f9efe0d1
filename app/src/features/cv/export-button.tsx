import { getCvExportPath, type CvExportSource } from '@portal/domain/cv-paths';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { DownloadButton } from '@/ui/download-button';

const useStrings = createStringsHook('exportPdf', { label: 'Download as PDF' });

interface ExportPdfButtonProps {
  source: CvExportSource;
  /** The id of the resume, the application or the seeker. */
  id: string;
  /** The file's name, without its extension. */
  name: string;
}

export function ExportPdfButton({ source, id, name }: ExportPdfButtonProps): ReactNode {
  const t = useStrings();
  return (
    <DownloadButton
      label={t('label')}
      path={getCvExportPath(source, id)}
      fileName={`${name}.pdf`}
    />
  );
}
