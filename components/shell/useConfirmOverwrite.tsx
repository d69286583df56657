import { useOpenSheet } from '@/context/sheets';
import { isolateDirection } from '@/domain/isolateDirection';
import type { ConfirmOverwrite } from '@/hooks/useUnconfirmedWrites';
import ConfirmSheet from '@/sheets/ConfirmSheet';
import { formatDayAndTime } from '@/util/dates';

/** Unlike `useConfirm`, it tells a dismissed sheet from a refusal, so that a swipe discards nothing. */
export const useConfirmOverwrite = (): ConfirmOverwrite => {
    const openSheet = useOpenSheet();
    return ({ recordName, editedAt }) =>
        openSheet<boolean>((close) => (
            <ConfirmSheet
                title="Save your earlier edit?"
                text={`Lintel closed before your edit (${formatDayAndTime(editedAt)}) was saved, and “${isolateDirection(recordName)}” has changed since. Saving the edit now may replace newer details.`}
                confirmLabel="Save edit"
                cancelLabel="Discard edit"
                isDanger={false}
                onClose={close}
            />
        ));
};
