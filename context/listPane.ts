import { createContext, use } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** What a screen that hosts lists in a part of the window tells them. Without it, a list spans the window. */
type ListPane = { width?: number; onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void };

export const ListPaneContext = createContext<ListPane>({});

export const useListPane = (): ListPane => use(ListPaneContext);
