import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { EMPTY_DRAFT } from '@/domain/studio/draft';
import { useSaveDraft } from '@/hooks/mutations/useSaveDraft';
import { useAssetQuery } from '@/hooks/queries/useAssetQuery';
import type { SavedDraft } from '@/hooks/queries/useRecentDraftsQuery';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

import MarksOverlay from '../MarksOverlay';
import SourceCard from './SourceCard';

const CARD_WIDTH = 320;

const DraftCard = ({ assetId, updatedAt, draft }: SavedDraft): ReactNode => {
    const asset = useAssetQuery(assetId).data;
    const confirm = useConfirm();
    const saveDraft = useSaveDraft();

    const discardDraft = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: 'Discard this draft?',
            text: 'Its marks and prompt are removed from this device. The image and its versions stay.',
            confirmLabel: 'Discard',
        });
        if (isConfirmed) saveDraft.mutate({ assetId, draft: EMPTY_DRAFT });
    };

    return (
        <View style={styles.card}>
            <SourceCard
                asset={asset}
                kindName="Draft"
                caption={joinDetails(formatDay(updatedAt), draft.prompt.trim() || 'No prompt yet')}
            >
                {asset && <MarksOverlay marks={draft.marks} imageSize={asset} />}
            </SourceCard>
            <View style={styles.discard}>
                <IconButton label="Discard draft" icon={Trash} variant="overlay" onPress={discardDraft} />
            </View>
        </View>
    );
};

export default DraftCard;

const styles = StyleSheet.create({
    card: { width: CARD_WIDTH },
    discard: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
