import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Button, IconButton } from '@/ui/button';

const useStrings = createStringsHook('messageButton', { message: 'Message' });

/** Opens an application's thread, for the seeker or the employer. */
export function MessageButton({
  applicationId,
  isIconOnly,
}: {
  applicationId: string;
  isIconOnly?: boolean;
}): ReactNode {
  const t = useStrings();
  const props = {
    label: t('message'),
    icon: MessageSquare,
    href: `/messages/new?applicationId=${applicationId}`,
  };
  return isIconOnly ? (
    <IconButton {...props} color="primary" />
  ) : (
    <Button {...props} variant="secondary" />
  );
}
