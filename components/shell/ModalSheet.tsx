import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DismissPolicyContext, type CloseSheet, type DismissPolicy } from '@/context/sheets';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { colors, opacities, radii, spacing } from '@/theme/tokens';

const MAX_HEIGHT_FRACTION = 0.88;
const DISCARD_CONFIRMATION = {
    title: 'Discard your changes?',
    text: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
};

type ModalSheetProps = {
    renderSheet: (close: CloseSheet<unknown>) => ReactNode;
    onDismissed: (result: unknown) => void;
    /** Removes the content at once and dismisses the sheet. */
    isStale: boolean;
};

/** One native sheet: presented on mount, as tall as its content, and centered on a tablet. */
const ModalSheet = ({ renderSheet, onDismissed, isStale }: ModalSheetProps): ReactNode => {
    const sheetRef = useRef<TrueSheet>(null);
    const scrollRef = useRef<ScrollView>(null);
    const resultRef = useRef<unknown>(undefined);
    const [dismissPolicy, setDismissPolicy] = useState<DismissPolicy>('allow');
    const [isClosing, setIsClosing] = useState(false);
    const confirm = useConfirm();
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

    useEffect(() => {
        if (isStale) void sheetRef.current?.dismiss();
    }, [isStale]);

    // The sheet ignores touches while it slides away, since a second tap on Create would create a second record.
    const closeSheet = (result?: unknown): void => {
        resultRef.current = result;
        setIsClosing(true);
        void sheetRef.current?.dismiss().finally(() => setIsClosing(false));
    };

    // Without this handler, Android's Back passes through a sheet that is not dismissible to the screen behind it.
    const handleDismissAttempt = async (): Promise<void> => {
        if (dismissPolicy === 'confirm' && (await confirm(DISCARD_CONFIRMATION))) closeSheet();
    };

    return (
        <TrueSheet
            ref={sheetRef}
            scrollableRef={scrollRef}
            detents={['auto']}
            initialDetentIndex={0}
            presentation="form"
            maxContentHeight={maxHeight}
            dismissible={dismissPolicy === 'allow'}
            grabber={false}
            dimOpacity={opacities.pressed}
            cornerRadius={radii.sheet}
            backgroundColor={colors.card}
            backgroundStyle={styles.background}
            onDismissAttempt={handleDismissAttempt}
            onDidDismiss={() => onDismissed(resultRef.current)}
        >
            <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
                <GestureHandlerRootView style={[styles.content, isClosing && styles.inert]}>
                    <DismissPolicyContext value={setDismissPolicy}>
                        {!isStale && <SheetContent renderSheet={renderSheet} onClose={closeSheet} />}
                    </DismissPolicyContext>
                </GestureHandlerRootView>
            </ScrollView>
        </TrueSheet>
    );
};

type SheetContentProps = Pick<ModalSheetProps, 'renderSheet'> & { onClose: CloseSheet<unknown> };

const SheetContent = ({ renderSheet, onClose }: SheetContentProps): ReactNode => renderSheet(onClose);

export default ModalSheet;

const styles = StyleSheet.create({
    background: { backgroundColor: colors.card },
    content: { flexGrow: 1, padding: spacing.xl },
    inert: { pointerEvents: 'none' },
});
