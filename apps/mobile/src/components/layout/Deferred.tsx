import {
  createContext,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** False in the first render. The next is a transition, so it blocks no frame or touch. */
export function useAfterFirstFrame(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => startTransition(() => setDrawn(true)), []);
  return drawn;
}

/** Renders its children after their surroundings, so that a tap is answered first. It can nest. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useAfterFirstFrame() && children;
}

/** False in the first frame of a newly opened screen, when only its header is drawn. */
export const AfterFirstFrameContext = createContext(true);

export function FirstFrameProvider({ children }: { children: ReactNode }): ReactElement {
  return <AfterFirstFrameContext value={useAfterFirstFrame()}>{children}</AfterFirstFrameContext>;
}
