import UploadIcon from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '@/api/errors';
import { uploadFile } from '@/api/files';
import { createStringsHook } from '@/i18n';
import type { PickedFile } from '@/platform/file-picker';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { Stack } from './layout';
import { ProgressBar } from './progress-bar';
import { useUiStrings } from './strings';
import { MutedText } from './text';

const useStrings = createStringsHook('upload', {
  unreadable: 'We could not open that file. Save it to this device, then choose it again.',
});

export interface StoredFile {
  key: string;
  name: string;
}

interface UploadButtonProps<Result> extends Pick<ButtonProps, 'label' | 'variant'> {
  path: string;
  pickFile: () => Promise<PickedFile | undefined>;
  onUploaded: (result: Result) => void;
}

interface Transfer {
  file: PickedFile;
  fraction: number;
  errorMessage?: string;
}

/** Picks a file and uploads it, with progress and, after a failure, Retry. */
export function UploadButton<Result = StoredFile>({
  path,
  pickFile,
  onUploaded,
  ...buttonProps
}: UploadButtonProps<Result>): ReactNode {
  const t = useUiStrings();
  const tUpload = useStrings();
  const [transfer, setTransfer] = useState<Transfer>();
  const [isUnreadable, setIsUnreadable] = useState(false);

  async function sendFile(file: PickedFile | undefined): Promise<void> {
    if (!file) return;
    setTransfer({ file, fraction: 0 });
    try {
      onUploaded(
        await uploadFile<Result>(path, file, (fraction) => setTransfer({ file, fraction })),
      );
      setTransfer(undefined);
    } catch (error) {
      setTransfer({ file, fraction: 0, errorMessage: getErrorMessage(error) });
    }
  }

  function chooseFile(): void {
    setIsUnreadable(false);
    // A picker rejects when it cannot copy the file, such as one that is only in cloud storage.
    pickFile().then(sendFile, () => setIsUnreadable(true));
  }

  if (transfer && transfer.errorMessage === undefined) {
    const label = t('uploading', { name: transfer.file.name });
    return (
      <Stack gap={8}>
        <MutedText numberOfLines={1}>{label}</MutedText>
        <ProgressBar label={label} percent={transfer.fraction * 100} />
      </Stack>
    );
  }
  return (
    <Stack gap={8}>
      {isUnreadable && <Banner tone="danger" message={tUpload('unreadable')} />}
      {transfer?.errorMessage !== undefined && (
        <Banner tone="danger" message={transfer.errorMessage}>
          <Button
            label={t('retry')}
            variant="secondary"
            requiresNetwork
            onPress={() => void sendFile(transfer.file)}
          />
        </Banner>
      )}
      <Button
        variant="secondary"
        icon={UploadIcon}
        {...buttonProps}
        requiresNetwork
        onPress={chooseFile}
      />
    </Stack>
  );
}
