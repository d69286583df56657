import { createContext, use } from 'react';

/** The space that floating bars and the home indicator cover. Scrolling content pads itself by it. */
type ScreenInsets = { top: number; bottom: number };

export const ScreenInsetsContext = createContext<ScreenInsets>({ top: 0, bottom: 0 });

export const useScreenInsets = (): ScreenInsets => use(ScreenInsetsContext);
