import { formatShareMessage, getWhatsAppUrl, type SharedJob } from '@portal/domain/sharing';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { createStringsHook } from '@/i18n';
import { SERVER_URL } from '@/platform/server';
import { getShareMethod, shareMessage } from '@/platform/share';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Card, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { MutedText } from '@/ui/text';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('share', {
  title: 'Share this job',
  whatsApp: 'Share on WhatsApp',
  shareSheet: 'Share another way',
  clipboard: 'Copy link',
  copied: 'Link copied',
  failed: 'This device could not share the job. Select the text above and copy it.',
});

function ShareSheet({ job, onClose }: { job: SharedJob; onClose: () => void }): ReactNode {
  const t = useStrings();
  const [hasFailed, setHasFailed] = useState(false);
  const message = formatShareMessage(job, SERVER_URL);
  const method = getShareMethod();

  // The sheet closes last, because iOS dismisses its share sheet with the modal that presented it.
  function closeAfter(sharing: Promise<unknown>): void {
    sharing.then(onClose, () => setHasFailed(true));
  }

  async function shareAnotherWay(): Promise<void> {
    await shareMessage(message);
    if (method === 'clipboard') showToast(t('copied'));
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Card>
        <MutedText selectable>{message}</MutedText>
      </Card>
      {hasFailed && <Banner tone="danger" message={t('failed')} />}
      <Stack gap={8}>
        <Button
          label={t('whatsApp')}
          icon={MessageCircle}
          onPress={() => closeAfter(Linking.openURL(getWhatsAppUrl(message)))}
        />
        <Button
          label={t(method)}
          icon={method === 'clipboard' ? Copy : ShareIcon}
          variant="secondary"
          onPress={() => closeAfter(shareAnotherWay())}
        />
      </Stack>
    </Sheet>
  );
}

export function ShareButton({ job }: { job: SharedJob }): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={t('title')} icon={ShareIcon} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet job={job} onClose={() => setIsOpen(false)} />}
    </>
  );
}
