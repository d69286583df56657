import type { ReactNode } from 'react';

import { Tabs } from 'expo-router/js-tabs';

import FloatingTabBar from '@/components/shell/FloatingTabBar';
import TabsFrame from '@/components/shell/TabsFrame';

const TabNavigator = (): ReactNode => (
    <TabsFrame>
        <Tabs
            backBehavior="history"
            tabBar={(props) => <FloatingTabBar {...props} />}
            screenOptions={{ headerShown: false, freezeOnBlur: true }}
        />
    </TabsFrame>
);

export default TabNavigator;
