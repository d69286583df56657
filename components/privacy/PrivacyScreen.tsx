import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import InlineNotice from '@/components/primitives/InlineNotice';
import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import ScrollPage from '@/components/shell/ScrollPage';
import { useIsOffline } from '@/context/connection';
import { useTypeSchema } from '@/domain/records/consent';
import { useConsentsQuery } from '@/hooks/queries/useConsentsQuery';
import { spacing } from '@/theme/tokens';

import ConsentGroup from './ConsentGroup';

const USE_TYPES = useTypeSchema.options;

const PrivacyScreen = (): ReactNode => {
    const result = useConsentsQuery();
    const isOffline = useIsOffline();
    const text = isOffline
        ? 'Needs internet to change these choices.'
        : 'Lintel sends your work to an AI service only when you generate something, and only for the uses you allow here.';

    return (
        <DetailScreen title="Privacy and AI">
            <ScrollPage>
                <InlineNotice icon={ShieldCheck} text={text} />
                <QueryStateView
                    result={result}
                    skeleton={USE_TYPES.map((useType) => (
                        <SkeletonBlock key={useType} style={styles.skeleton} />
                    ))}
                >
                    {(consents) =>
                        USE_TYPES.map((useType) => (
                            <ConsentGroup
                                key={useType}
                                useType={useType}
                                consent={consents.find((consent) => consent.useType === useType)}
                            />
                        ))
                    }
                </QueryStateView>
            </ScrollPage>
        </DetailScreen>
    );
};

export default PrivacyScreen;

const styles = StyleSheet.create({ skeleton: { height: 256, marginBottom: spacing.lg } });
