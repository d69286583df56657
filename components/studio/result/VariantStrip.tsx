import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRouter } from 'expo-router';

import type { GenerationJob } from '@/domain/records/generationJob';
import { listVariants } from '@/domain/studio/filmstrip';
import { useRequestJobsQuery } from '@/hooks/queries/useRequestJobsQuery';
import { joinDetails } from '@/util/text';

import JobTile from '../filmstrip/JobTile';

/** The variants of `job`'s request. */
const VariantStrip = ({ job }: { job: GenerationJob }): ReactNode => {
    const router = useRouter();
    const variants = listVariants(useRequestJobsQuery(job.requestId).data ?? [job]);

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
        >
            {variants.map((variant) => (
                <JobTile
                    key={variant.id}
                    job={variant}
                    name={`Variant ${variant.variantNumber}`}
                    badge={joinDetails(String(variant.variantNumber), variant.versionNumber !== null && 'Saved')}
                    isSelected={variant.id === job.id}
                    onPress={() => router.setParams({ jobId: variant.id })}
                />
            ))}
        </ScrollView>
    );
};

export default VariantStrip;

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, tiles: { flexGrow: 1, justifyContent: 'center' } });
