import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '@/api/errors';
import { Banner } from './banner';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet } from './sheet';
import { useUiStrings } from './strings';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The action changes nothing on the server, so it is available offline. */
  isLocal?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  isLocal,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const t = useUiStrings();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function runAction(): void {
    setIsPending(true);
    Promise.resolve(onConfirm()).then(onClose, (error) => {
      setErrorMessage(getErrorMessage(error));
      setIsPending(false);
    });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresNetwork={!isLocal}
            isLoading={isPending}
            onPress={runAction}
          />
        </ButtonRow>
      }
    >
      <Text>{message}</Text>
      {children}
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
