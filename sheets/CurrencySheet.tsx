import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import type { CloseSheet } from '@/context/sheets';
import { currencyFormSchema } from '@/domain/forms/workspaceForms';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const CurrencySheet = ({ currency, onClose }: { currency: string; onClose: CloseSheet }): ReactNode => {
    const change = useOperationMutation('changeCurrency', { isErrorInline: true });
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(currencyFormSchema),
        defaultValues: { currency },
    });
    const submitForm = handleSubmit((values) => {
        if (!change.isPending) change.mutate(values, { onSuccess: () => onClose() });
    });

    return (
        <SheetLayout
            title="Change currency"
            text="Opportunities keep their amounts in the new currency. Nothing is converted."
            hasUnsavedInput={formState.isDirty}
        >
            <ControlledTextField
                control={control}
                name="currency"
                label="Currency code"
                hintText="Such as USD, EUR or GBP."
                autoFocus
                selectTextOnFocus
                autoCapitalize="characters"
                autoCorrect={false}
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={change.error} />
            <SheetActions confirmLabel="Save" isBusy={change.isPending} onConfirm={submitForm} onCancel={onClose} />
        </SheetLayout>
    );
};

export default CurrencySheet;
