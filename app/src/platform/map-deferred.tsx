import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';

const useStrings = createStringsHook('deferredMap', { showMap: 'Show map' });

/** Mounts the map in `children` only on request, so that an unseen map costs no mobile data. */
export function DeferredMap({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings();
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested) return children;
  return (
    <Stack fill align="center" justify="center">
      <Button
        label={t('showMap')}
        icon={MapIcon}
        variant="secondary"
        onPress={() => setIsRequested(true)}
      />
    </Stack>
  );
}
