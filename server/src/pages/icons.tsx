import type { ReactNode } from 'react';

const ICON_PATHS = {
  shield: 'M12 3l8 3v6c0 4-3 7.5-8 9-5-1.5-8-5-8-9V6zM9 12l2 2 4-4',
  verified: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M8 12l3 3 5-6',
  document: 'M5 3h9l5 5v13H5zM14 3v5h5M9 13h6M9 17h4',
  message: 'M3 4h18v13H10l-5 4v-4H3zM8 9h8M8 13h5',
};

export type IconName = keyof typeof ICON_PATHS;

/** An icon without a `label` is decorative. */
export function Icon({ name, label }: { name: IconName; label?: string }): ReactNode {
  const accessibility = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <svg className="icon" viewBox="0 0 24 24" {...accessibility}>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
