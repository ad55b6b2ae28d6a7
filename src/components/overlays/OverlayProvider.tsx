import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useAfterDismissal } from './useAfterDismissal';

interface OverlayStack {
  presentedId: string | undefined;
  /** Pushes `id` on the stack, and returns the function that removes it. */
  registerOverlay(id: string): () => void;
}

const OverlayStackContext = createContext<OverlayStack | undefined>(undefined);
const OverlaysHiddenContext = createContext(false);

interface OverlayProviderProps {
  /** Removes every native modal and toast, which no view of the app could cover. */
  isHidden: boolean;
  children: ReactNode;
}

/** Presents one native modal at a time: the most recently mounted overlay. */
export function OverlayProvider({ isHidden, children }: OverlayProviderProps) {
  const [ids, setIds] = useState<readonly string[]>([]);
  // The overlay whose native modal is on screen or is being dismissed.
  const [activeModalId, setActiveModalId] = useState<string>();
  const topId = isHidden ? undefined : ids[ids.length - 1];
  if (activeModalId === undefined && topId !== undefined) setActiveModalId(topId);

  const isDismissing = activeModalId !== undefined && activeModalId !== topId;
  useAfterDismissal(isDismissing, () => setActiveModalId(undefined));

  const registerOverlay = useCallback((id: string) => {
    setIds((current) => [...current, id]);
    return () => setIds((current) => current.filter((otherId) => otherId !== id));
  }, []);
  const presentedId = isDismissing ? undefined : activeModalId;
  const stack = useMemo(() => ({ presentedId, registerOverlay }), [presentedId, registerOverlay]);

  return (
    <OverlaysHiddenContext value={isHidden}>
      <OverlayStackContext value={stack}>{children}</OverlayStackContext>
    </OverlaysHiddenContext>
  );
}

/** Queues the calling overlay while it is mounted, and tells whether to render its modal now. */
export function useIsPresented(): boolean {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('useIsPresented must be called inside an OverlayProvider');
  const { presentedId, registerOverlay } = stack;
  const id = useId();
  useLayoutEffect(() => registerOverlay(id), [registerOverlay, id]);
  return presentedId === id;
}

export function useAreOverlaysHidden(): boolean {
  return useContext(OverlaysHiddenContext);
}
