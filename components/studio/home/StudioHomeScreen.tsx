import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import PenTool from 'lucide-react-native/icons/pen-tool';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import MessageView from '@/components/primitives/MessageView';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import { useRecentDraftsQuery } from '@/hooks/queries/useRecentDraftsQuery';
import { useRecentPhotosQuery } from '@/hooks/queries/useRecentPhotosQuery';
import { spacing } from '@/theme/tokens';
import { formatDayAndTime } from '@/util/dates';

import StudioStatusPills from '../StudioStatusPills';
import DraftCard from './DraftCard';
import SourceCard, { SOURCE_CARD_WIDTH } from './SourceCard';

const StudioHomeScreen = (): ReactNode => {
    const router = useRouter();
    const drafts = useRecentDraftsQuery();
    const photos = useRecentPhotosQuery();

    const header = (
        <View style={styles.header}>
            <PageHeading title="Studio">
                <StudioStatusPills />
            </PageHeading>
            {drafts.length > 0 && (
                <View style={styles.drafts}>
                    <AppText variant="headline" role="heading">
                        Continue a draft
                    </AppText>
                    <ScrollView horizontal indicatorStyle="white" contentContainerStyle={styles.row}>
                        {drafts.map((savedDraft) => (
                            <DraftCard key={savedDraft.assetId} {...savedDraft} />
                        ))}
                    </ScrollView>
                </View>
            )}
            {!!photos.data?.length && (
                <AppText variant="headline" role="heading">
                    Start from a photo
                </AppText>
            )}
        </View>
    );

    return (
        <RecordList
            result={photos}
            header={header}
            minColumnWidth={SOURCE_CARD_WIDTH}
            skeletonStyle={styles.skeleton}
            renderItem={(photo) => (
                <SourceCard asset={photo} kindName="Photo" caption={formatDayAndTime(photo.createdAt)} />
            )}
            empty={
                <MessageView
                    icon={PenTool}
                    title="No photos yet"
                    text="Add a site photo to a project, then mark it here and describe the change."
                    action={<ActionButton label="Go to projects" onPress={() => router.navigate('/')} />}
                />
            }
        />
    );
};

export default StudioHomeScreen;

const styles = StyleSheet.create({
    header: { gap: spacing.md },
    drafts: { gap: spacing.md, marginBottom: spacing.md },
    row: { gap: spacing.md },
    skeleton: { aspectRatio: 1.1 },
});
