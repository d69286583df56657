import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import { useAuth } from '@/context/auth';

const NotFoundRoute = (): ReactNode => {
    const router = useRouter();
    const { userId } = useAuth();
    return (
        <MessageView
            icon={SearchX}
            title="Page not found"
            text="This link doesn't lead anywhere in Lintel."
            action={<ActionButton label="Open Lintel" onPress={() => router.replace(userId ? '/' : '/sign-in')} />}
        />
    );
};

export default NotFoundRoute;
