import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { IconButton } from './button';
import type { IconSource } from './icon';
import { Stack } from './layout';
import { MenuRow } from './menu-row';
import { Sheet } from './sheet';

interface MenuAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
  isAvailableOffline?: boolean;
}

interface ActionMenuProps {
  /** The accessible name of the button that opens the menu. */
  label: string;
  title: string;
  /** A false entry is skipped. */
  actions: (MenuAction | false)[];
}

export function ActionMenu({ label, title, actions }: ActionMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useIsOnline();
  return (
    <>
      <IconButton label={label} icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Stack>
            {actions
              .filter((action) => action !== false)
              .map((action) => (
                <MenuRow
                  key={action.label}
                  label={action.label}
                  icon={action.icon}
                  color={action.isDestructive ? 'danger' : undefined}
                  disabled={!isOnline && !action.isAvailableOffline}
                  onPress={() => {
                    setIsOpen(false);
                    action.onPress();
                  }}
                />
              ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
