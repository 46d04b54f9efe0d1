import { getFilePath, getUploadPath } from '@portal/domain/files';
import type { ResumeInput } from '@portal/domain/resumes';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { pickDocument } from '@/platform/file-picker';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { DownloadButton } from '@/ui/download-button';
import { Card, Row, Stack } from '@/ui/layout';
import { MutedText } from '@/ui/text';
import { UploadButton, type StoredFile } from '@/ui/upload';

const useStrings = createStringsHook('pdfSection', {
  title: 'Your own PDF',
  hint: 'Optional, up to 5 MB. Employers get it with this resume when you apply.',
  upload: 'Attach a PDF',
  replace: 'Replace PDF',
  remove: 'Remove PDF',
});

export function PdfSection({
  control,
  savedName,
}: {
  control: Control<ResumeInput>;
  savedName: string | null;
}): ReactNode {
  const t = useStrings();
  const {
    field: { value: pdfKey, onChange },
    fieldState: { error },
  } = useController({ control, name: 'pdfKey' });
  const [uploadedName, setUploadedName] = useState<string>();
  const fileName = uploadedName ?? savedName ?? 'resume.pdf';

  function attachFile({ key, name }: StoredFile): void {
    setUploadedName(name);
    onChange(key);
  }

  return (
    <Card title={t('title')} gap={12}>
      <MutedText>{t('hint')}</MutedText>
      {error?.message !== undefined && <Banner tone="danger" message={error.message} />}
      {pdfKey ? (
        <Row>
          <Stack fill>
            <DownloadButton
              label={fileName}
              path={getFilePath('resume', pdfKey)}
              fileName={fileName.replace(/(\.\w+)?$/, '.pdf')}
            />
          </Stack>
          <IconButton
            label={t('remove')}
            icon={Trash}
            color="textMuted"
            onPress={() => onChange(null)}
          />
        </Row>
      ) : null}
      <UploadButton
        label={t(pdfKey ? 'replace' : 'upload')}
        path={getUploadPath('resume')}
        pickFile={() => pickDocument(['application/pdf'])}
        onUploaded={attachFile}
      />
    </Card>
  );
}
