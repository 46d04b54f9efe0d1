import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { downloadFile } from '@/api/files';
import { Button, type ButtonProps } from './button';

export function DownloadButton({
  path,
  fileName,
  ...props
}: ButtonProps & { path: string; fileName: string }): ReactNode {
  const download = useMutation({ mutationFn: () => downloadFile(path, fileName) });
  return (
    <Button
      variant="secondary"
      icon={Download}
      {...props}
      requiresNetwork
      isLoading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
