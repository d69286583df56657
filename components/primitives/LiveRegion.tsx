import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

type LiveRegionProps = PropsWithChildren<{
    /** What `children` say, as it should be spoken. */
    announcement: string;
    style?: StyleProp<ViewStyle>;
}>;

/**
 * Content that a screen reader speaks when it appears or changes. It has no `aria-live`, which VoiceOver ignores and
 * TalkBack would speak in addition to the announcement. Only a browser treats `role="status"` as a live region.
 */
const LiveRegion = ({ announcement, style, children }: LiveRegionProps): ReactNode => {
    useAnnouncement(announcement);
    return (
        <View role="status" style={style}>
            {children}
        </View>
    );
};

export default LiveRegion;
