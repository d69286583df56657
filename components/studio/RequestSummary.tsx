import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import { parseRequestMarks } from '@/domain/records/jobRequest';
import { useJobQuery } from '@/hooks/queries/useJobQuery';
import { useJobRequestQuery } from '@/hooks/queries/useJobRequestQuery';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { joinDetails } from '@/util/text';

import CropOverlay from './canvas/CropOverlay';
import MarksOverlay from './MarksOverlay';

const MAX_PICTURE_HEIGHT = 260;

/** The marks and references that a job was sent with. Renders nothing for a job that had none. */
const RequestSummary = ({ jobId }: { jobId: string | null }): ReactNode => {
    const job = useJobQuery(jobId).data;
    const request = useJobRequestQuery(job?.requestId ?? null).data;
    const marks = useMemo(() => (request ? parseRequestMarks(request) : []), [request]);
    if (!job || !request || (marks.length === 0 && request.references.length === 0)) return null;

    const { sourceImage, aspect } = job;
    const aspectRatio = sourceImage.width / sourceImage.height;
    return (
        <View style={styles.summary}>
            <AppText variant="label" color="textSecondary">
                {marks.length > 0
                    ? joinDetails('Marks', request.isRestUnchanged && 'the rest kept unchanged')
                    : 'References'}
            </AppText>
            {marks.length > 0 && (
                // Yoga derives the height from the width before `maxWidth` limits it, so the two are on separate views.
                <View style={{ maxWidth: MAX_PICTURE_HEIGHT * aspectRatio }}>
                    <View style={[styles.picture, { aspectRatio }]}>
                        <StoredImageView
                            image={sourceImage}
                            label="Source with marks"
                            style={StyleSheet.absoluteFill}
                        />
                        <MarksOverlay marks={marks} imageSize={sourceImage} />
                        <CropOverlay imageSize={sourceImage} aspect={aspect} />
                    </View>
                </View>
            )}
            {request.references.map(({ name, image }) => (
                <View key={image.storageKey} style={styles.reference}>
                    <StoredImageView image={image} style={styles.referenceImage} />
                    <AppText numberOfLines={1} style={styles.referenceName}>
                        {name || 'Material'}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

export default RequestSummary;

const styles = StyleSheet.create({
    summary: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
    picture: { borderRadius: radii.control, overflow: 'hidden' },
    reference: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    referenceImage: { width: sizes.chip, height: sizes.chip, borderRadius: radii.control },
    referenceName: { flex: 1 },
});
