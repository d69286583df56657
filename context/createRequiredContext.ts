import { createContext, use, type Context } from 'react';

/** Creates a context and its hook, which throws outside the provider instead of returning undefined. */
export const createRequiredContext = <Value>(contextName: string): [Context<Value | undefined>, () => Value] => {
    const context = createContext<Value | undefined>(undefined);
    const useValue = (): Value => {
        const value = use(context);
        if (value === undefined) throw new Error(`${contextName} has no provider above this component`);
        return value;
    };
    return [context, useValue];
};
