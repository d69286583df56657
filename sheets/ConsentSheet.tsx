import type { ReactNode } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import AppText from '@/components/primitives/AppText';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import DisclosureGroup from '@/components/privacy/DisclosureGroup';
import type { CloseSheet } from '@/context/sheets';
import { DISCLOSURES } from '@/domain/jobs/disclosures';
import type { UseType } from '@/domain/records/consent';
import { useSetConsent } from '@/hooks/mutations/useSetConsent';
import { useProcessorNameQuery } from '@/hooks/queries/useProcessorNameQuery';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

type ConsentSheetProps = { useType: UseType; onClose: CloseSheet<boolean> };

/** Closes with true once the server has recorded the consent. */
const ConsentSheet = ({ useType, onClose }: ConsentSheetProps): ReactNode => {
    const disclosure = DISCLOSURES[useType];
    const { data: processorName, error: processorError } = useProcessorNameQuery();
    const setConsent = useSetConsent({ isErrorInline: true });

    const acceptDisclosure = (): void => {
        if (processorName === undefined) return;
        setConsent.mutate(
            { useType, granted: true, processorName, disclosureVersion: disclosure.version },
            { onSuccess: () => onClose(true) },
        );
    };

    return (
        <SheetLayout icon={ShieldCheck} title={disclosure.question} isDismissible={!setConsent.isPending}>
            <DisclosureGroup isRaised disclosure={disclosure} processorText={processorName ?? 'Checking…'} />
            <AppText variant="caption" color="textSecondary">
                You can withdraw this at any time in Account › Privacy and AI.
            </AppText>
            <ErrorNotice error={setConsent.error ?? processorError} />
            <SheetActions
                cancelLabel="Decline"
                confirmLabel="Accept"
                isBusy={setConsent.isPending}
                isDisabled={processorName === undefined}
                onCancel={() => !setConsent.isPending && onClose(false)}
                onConfirm={acceptDisclosure}
            />
        </SheetLayout>
    );
};

export default ConsentSheet;
