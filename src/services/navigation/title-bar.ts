import {
  createContext,
  useContext,
  useLayoutEffect,
  type ReactNode,
} from 'react';

export interface TitleBarControls {
  setTitle(title: string | undefined): void;
  setActions(actions: ReactNode): void;
}

export const TitleBarContext = createContext<TitleBarControls | null>(null);

/** Replaces the screen's declared title, once there is a better one. */
export function useScreenTitle(title: string | undefined): void {
  const titleBar = useContext(TitleBarContext);
  useLayoutEffect(() => {
    titleBar?.setTitle(title);
    return () => titleBar?.setTitle(undefined);
  }, [titleBar, title]);
}

interface TitleBarActionsProps {
  children: ReactNode;
}

/** Shows its children at the right of the screen's title bar. */
export function TitleBarActions({ children }: TitleBarActionsProps): null {
  const titleBar = useContext(TitleBarContext);
  useLayoutEffect(() => {
    titleBar?.setActions(children);
    return () => titleBar?.setActions(null);
  }, [titleBar, children]);
  return null;
}
