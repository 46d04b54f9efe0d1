import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';

const useStrings = createStringsHook('messageButton', { message: 'Message' });

/** Opens an application's thread, for the seeker or the employer. */
export function MessageButton({ applicationId }: { applicationId: string }): ReactNode {
  const t = useStrings();
  return (
    <Button
      label={t('message')}
      variant="secondary"
      icon={MessageSquare}
      href={`/messages/new?applicationId=${applicationId}`}
    />
  );
}
