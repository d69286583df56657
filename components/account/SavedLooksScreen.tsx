import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import RecordList from '@/components/shell/RecordList';
import { useShopLookResultsQuery } from '@/hooks/queries/useShopLookResultsQuery';
import { sizes } from '@/theme/tokens';

import SavedLookCard from './SavedLookCard';

/** With a null `projectId`, lists the saved results of the whole workspace. */
const SavedLooksScreen = ({ projectId }: { projectId: string | null }): ReactNode => (
    <DetailScreen title="Saved looks" subtitle="Products and prices as they were saved">
        <RecordList
            result={useShopLookResultsQuery(projectId)}
            minColumnWidth={sizes.readableWidth}
            skeletonStyle={styles.skeleton}
            renderItem={(look) => <SavedLookCard look={look} />}
            empty={
                <MessageView
                    icon={ShoppingBag}
                    title="No saved looks"
                    text="Shopping lists that were saved from a render are kept here."
                />
            }
        />
    </DetailScreen>
);

export default SavedLooksScreen;

const styles = StyleSheet.create({ skeleton: { height: sizes.formWidth } });
