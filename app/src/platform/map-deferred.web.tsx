import { useCallback, useState, type ReactNode } from 'react';

/** Mounts the map in `children` once it is scrolled into view. */
export function DeferredMap({ children }: { children: ReactNode }): ReactNode {
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  const observeElement = useCallback((element: HTMLDivElement) => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setHasBeenVisible(true);
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return hasBeenVisible ? children : <div ref={observeElement} style={{ flex: 1 }} />;
}
