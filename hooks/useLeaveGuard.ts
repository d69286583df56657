import { useEffect, useEffectEvent, useRef } from 'react';

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from '@/context/services';

import { useGoBack } from './useGoBack';

/**
 * While `isActive`, every way of leaving the screen waits for `confirmLeaving`. Returns a function that turns the
 * guard off for good, for a navigation that follows a save.
 */
export const useLeaveGuard = (isActive: boolean, confirmLeaving: () => Promise<boolean>): (() => void) => {
    const navigation = useNavigation();
    const { pageExit } = useServices();
    const stateRef = useRef<'guarding' | 'asking' | 'released'>('guarding');

    usePreventRemove(isActive, async ({ data: { action } }) => {
        if (stateRef.current === 'guarding') {
            stateRef.current = 'asking';
            stateRef.current = (await confirmLeaving()) ? 'released' : 'guarding';
            if (stateRef.current === 'released') navigation.dispatch(action);
        } else if (stateRef.current === 'released') {
            navigation.dispatch(action);
        }
    });

    const goBack = useGoBack();
    const handleBrowserBack = useEffectEvent(goBack);
    useEffect(() => (isActive ? pageExit?.intercept(() => handleBrowserBack()) : undefined), [isActive, pageExit]);

    return () => {
        stateRef.current = 'released';
    };
};
