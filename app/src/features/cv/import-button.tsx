import type { CvDraft } from '@portal/domain/cv';
import { CV_IMPORT_PATH } from '@portal/domain/cv-paths';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useAccount } from '@/features/auth/session';
import { getDraft } from '@/features/drafts/store';
import { createStringsHook } from '@/i18n';
import { pickDocument, type PickedFile } from '@/platform/file-picker';
import { createRandomId } from '@/platform/random-id';
import { Banner } from '@/ui/banner';
import { Button, type ButtonProps } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { UploadButton } from '@/ui/upload';
import type { PendingImport } from './review-sheet';

const useStrings = createStringsHook('importCv', {
  label: 'Import my CV',
  opening: 'Opening your CV…',
  unsaved: 'We read your CV, but you have not saved it yet.',
  review: 'Check and save',
});

const CV_MIME_TYPES = [
  'application/pdf',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

const ReviewSheet = lazy(() => import('./review-sheet'));

function pickCv(): Promise<PickedFile | undefined> {
  // The review's code downloads while the user looks for the file.
  import('./review-sheet').catch(() => undefined);
  return pickDocument(CV_MIME_TYPES);
}

interface ImportCvButtonProps extends Pick<ButtonProps, 'variant'> {
  onSaved?: (resumeId: string) => void;
}

/** Uploads a CV and opens its review. An unsaved review stays on the device through a restart. */
export function ImportCvButton({ variant = 'primary', onSaved }: ImportCvButtonProps): ReactNode {
  const t = useStrings();
  const draft = getDraft<PendingImport>(useAccount()?.id ?? 'guest', 'cv-import');
  const [isUnsaved, setIsUnsaved] = useState(() => draft.read() !== null);
  const [openImport, setOpenImport] = useState<PendingImport | null>(null);

  function startReview(cvDraft: CvDraft): void {
    draft.write({ ...cvDraft, requestId: createRandomId() });
    setOpenImport(draft.read());
  }

  function resumeReview(): void {
    const storedImport = draft.read();
    setOpenImport(storedImport);
    // The button on another screen may have saved it.
    setIsUnsaved(storedImport !== null);
  }

  function closeReview(): void {
    setOpenImport(null);
    setIsUnsaved(draft.read() !== null);
  }

  function discardImport(): void {
    draft.remove();
    closeReview();
  }

  function finishImport(resumeId: string): void {
    discardImport();
    onSaved?.(resumeId);
  }

  return (
    <Stack gap={8}>
      {isUnsaved && (
        <Banner message={t('unsaved')}>
          <Button label={t('review')} variant="secondary" onPress={resumeReview} />
        </Banner>
      )}
      <UploadButton
        label={t('label')}
        variant={variant}
        path={CV_IMPORT_PATH}
        pickFile={pickCv}
        onUploaded={startReview}
      />
      {openImport && (
        <Suspense fallback={<Banner message={t('opening')} />}>
          <ReviewSheet
            pendingImport={openImport}
            onChange={draft.write}
            onSaved={finishImport}
            onDiscard={discardImport}
            onClose={closeReview}
          />
        </Suspense>
      )}
    </Stack>
  );
}
