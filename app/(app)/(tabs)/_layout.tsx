import type { ReactNode } from 'react';

import { Tabs } from 'expo-router/js-tabs';

import FloatingTabBar from '@/components/shell/FloatingTabBar';
import TabsFrame from '@/components/shell/TabsFrame';
import { IdleTabProvider } from '@/context/idleTab';

// Without `freezeOnBlur`, because a frozen tab could not release its rows.
const TabNavigator = (): ReactNode => (
    <TabsFrame>
        <Tabs
            backBehavior="history"
            tabBar={(props) => <FloatingTabBar {...props} />}
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, navigation, children }) => {
                const { routes, index } = navigation.getState();
                return <IdleTabProvider isSelected={routes[index]?.key === route.key}>{children}</IdleTabProvider>;
            }}
        />
    </TabsFrame>
);

export default TabNavigator;
