import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import ActionButton from '@/components/primitives/ActionButton';
import InlineNotice from '@/components/primitives/InlineNotice';
import { getErrorMessage } from '@/domain/errors/DomainError';
import type { ImportFailure, ItemSource } from '@/hooks/mutations/useImportMoodboardItems';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/util/text';

import { useEditor } from './editorContext';

const MAX_HEIGHT = 160;

const getSourceName = (source: ItemSource): string => {
    if (source.kind === 'upload') return source.photo.fileName;
    return source.kind === 'catalog' ? source.catalogItem.name : 'A project image';
};

/** Floats over the canvas, so that the board does not shift under the pointer when an import starts or ends. */
const ImportNotices = (): ReactNode => {
    const { pendingCount, failures, importItems, dismissFailure } = useEditor().itemImport;
    if (pendingCount === 0 && failures.length === 0) return null;

    const retryImport = (failure: ImportFailure): void => {
        dismissFailure(failure);
        void importItems([failure.source]);
    };

    return (
        <ScrollView role="log" style={styles.notices} contentContainerStyle={styles.content}>
            {pendingCount > 0 && (
                <InlineNotice icon={ImagePlus} text={`Adding ${formatCount(pendingCount, 'item')}…`} />
            )}
            {failures.map((failure, index) => (
                <InlineNotice
                    key={index}
                    tone="danger"
                    icon={CircleAlert}
                    text={`${getSourceName(failure.source)} wasn't added. ${getErrorMessage(failure.error)}`}
                    action={
                        <>
                            <ActionButton label="Retry" variant="link" onPress={() => retryImport(failure)} />
                            <ActionButton label="Dismiss" variant="link" onPress={() => dismissFailure(failure)} />
                        </>
                    }
                />
            ))}
        </ScrollView>
    );
};

export default ImportNotices;

const styles = StyleSheet.create({
    notices: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: MAX_HEIGHT },
    content: { gap: spacing.sm },
});
