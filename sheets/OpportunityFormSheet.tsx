import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import Calendar from 'lucide-react-native/icons/calendar';
import { useController, useForm, useWatch } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import OptionPicker from '@/components/primitives/OptionPicker';
import RowGroup from '@/components/primitives/RowGroup';
import type { CloseSheet } from '@/context/sheets';
import { formatAmountInput, formatMoney, parseAmount, type ParsedAmount } from '@/domain/clients/money';
import { STAGE_LABELS, STAGES } from '@/domain/clients/stages';
import { createOpportunityFormSchema, type OpportunityFormInput } from '@/domain/forms/opportunityForm';
import type { Opportunity } from '@/domain/records/opportunity';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { formatCalendarDate } from '@/util/dates';

import ClientPickerRow from './ClientPickerRow';
import { useConfirm } from './ConfirmSheet';
import DatePickerSheet from './DatePickerSheet';
import PickerRow from './PickerRow';
import SaveActions from './SaveActions';
import SheetLayout from './SheetLayout';

const STAGE_OPTIONS = STAGES.map((stage) => ({ value: stage, label: STAGE_LABELS[stage] }));

/** Edits `opportunity` when it has an id. Otherwise its fields prefill a new one. */
type OpportunityFormSheetProps = { opportunity: Partial<Opportunity>; currency: string; onClose: CloseSheet };

const getDefaultValues = (opportunity: Partial<Opportunity>, currency: string): OpportunityFormInput => {
    const { title = '', clientId = null, stage = 'lead', followUpDate = null, valueMinorUnits = null } = opportunity;
    const value = valueMinorUnits === null ? '' : formatAmountInput(valueMinorUnits, currency);
    return { title, clientId, stage, followUpDate, value };
};

const OpportunityFormSheet = ({ opportunity, currency, onClose }: OpportunityFormSheetProps): ReactNode => {
    const { id, projectId = null } = opportunity;
    const saveOpportunity = useSaveOwnedRecord('opportunities');
    const confirm = useConfirm();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(createOpportunityFormSchema(currency)),
        defaultValues: getDefaultValues(opportunity, currency),
    });
    const typedAmount = parseAmount(useWatch({ control, name: 'value' }), currency);
    const { field: stage } = useController({ control, name: 'stage' });
    const { field: clientId } = useController({ control, name: 'clientId' });
    const { field: followUpDate } = useController({ control, name: 'followUpDate' });

    const confirmAmount = ({ minorUnits }: ParsedAmount): Promise<boolean> =>
        confirm({
            title: `Save as ${formatMoney(minorUnits, currency)}?`,
            text: 'A point or comma before three digits can mark thousands or decimals.',
            confirmLabel: 'Save',
            cancelLabel: 'Change it',
            isDanger: false,
        });

    const submitForm = handleSubmit(async ({ value, ...fields }) => {
        if (value?.isAmbiguous && !(await confirmAmount(value))) return;
        const valueMinorUnits = value?.minorUnits ?? null;
        saveOpportunity.mutate({ ...fields, id, projectId, valueMinorUnits }, { onSuccess: () => onClose() });
    });

    return (
        <SheetLayout title={id ? 'Edit opportunity' : 'New opportunity'} hasUnsavedInput={formState.isDirty}>
            <ControlledTextField control={control} name="title" label="Title" autoFocus={!id} />
            <ControlledTextField
                control={control}
                name="value"
                label={`Value in ${currency}`}
                inputMode="decimal"
                hintText={
                    typedAmount
                        ? formatMoney(typedAmount.minorUnits, currency)
                        : 'Optional. The currency is set in More › Workspaces.'
                }
            />
            <OptionPicker label="Stage" options={STAGE_OPTIONS} value={stage.value} onChange={stage.onChange} />
            <RowGroup isRaised>
                <ClientPickerRow clientId={clientId.value} onChange={clientId.onChange} />
                <PickerRow<string | null>
                    label="Follow-up"
                    icon={Calendar}
                    valueText={followUpDate.value ? formatCalendarDate(followUpDate.value) : 'None'}
                    renderPicker={(close) => (
                        <DatePickerSheet title="Follow up on" selectedDate={followUpDate.value} onClose={close} />
                    )}
                    onChange={followUpDate.onChange}
                />
            </RowGroup>
            <SaveActions isNew={!id} isSaving={saveOpportunity.isPending} onSave={submitForm} onClose={onClose} />
        </SheetLayout>
    );
};

export default OpportunityFormSheet;
