import type { ReactNode } from 'react';

import ListRow from '@/components/primitives/ListRow';
import ToggleSwitch from '@/components/primitives/ToggleSwitch';
import { useIsOffline } from '@/context/connection';
import { useOpenSheet } from '@/context/sheets';
import { getErrorMessage } from '@/domain/errors/DomainError';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { DISCLOSURES, isConsentValid } from '@/domain/jobs/disclosures';
import type { Consent, UseType } from '@/domain/records/consent';
import { useSetConsent } from '@/hooks/mutations/useSetConsent';
import { useProcessorNameQuery } from '@/hooks/queries/useProcessorNameQuery';
import { useConfirm } from '@/sheets/ConfirmSheet';
import ConsentSheet from '@/sheets/ConsentSheet';
import { formatFullDate } from '@/util/dates';

import DisclosureGroup from './DisclosureGroup';

type ConsentGroupProps = { useType: UseType; consent: Consent | undefined };

const describeConsent = (consent: Consent | undefined, isAllowed: boolean): string => {
    if (consent === undefined) return "Not allowed. You'll be asked before anything is sent.";
    if (isAllowed) return `Allowed since ${formatFullDate(consent.updatedAt)}`;
    return consent.granted
        ? "The details have changed. You'll be asked again before anything is sent."
        : `Withdrawn on ${formatFullDate(consent.updatedAt)}`;
};

const describeUnknownProcessor = (isOffline: boolean, error: Error | null): string => {
    if (isOffline) return ERROR_MESSAGES.offline;
    return error === null ? 'Checking…' : getErrorMessage(error);
};

/** One use of AI: its switch and its disclosure. The switch moves only once the server has recorded the change. */
const ConsentGroup = ({ useType, consent }: ConsentGroupProps): ReactNode => {
    const disclosure = DISCLOSURES[useType];
    const isOffline = useIsOffline();
    const openSheet = useOpenSheet();
    const confirm = useConfirm();
    const setConsent = useSetConsent();
    const processorQuery = useProcessorNameQuery();
    const processorName = processorQuery.data ?? consent?.processorName ?? null;
    const isAllowed = processorName !== null && isConsentValid(consent, processorName);

    const withdrawConsent = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: `Stop ${disclosure.name.toLowerCase()}?`,
            text: 'Nothing more is sent for this use. Your queued generations that need it are canceled and refunded. What you have saved stays.',
            confirmLabel: 'Withdraw',
        });
        if (isConfirmed) setConsent.mutate({ useType, granted: false });
    };
    const requestConsent = (): Promise<unknown> =>
        openSheet<boolean>((close) => <ConsentSheet useType={useType} onClose={close} />);

    const toggle = (
        <ToggleSwitch
            label={disclosure.name}
            isOn={isAllowed}
            isDisabled={isOffline || setConsent.isPending}
            onChange={(isOn) => (isOn ? requestConsent() : withdrawConsent())}
        />
    );
    return (
        <DisclosureGroup
            disclosure={disclosure}
            processorText={processorName ?? describeUnknownProcessor(isOffline, processorQuery.error)}
            header={
                <ListRow label={disclosure.name} description={describeConsent(consent, isAllowed)} trailing={toggle} />
            }
        />
    );
};

export default ConsentGroup;
