import type { ReactNode } from 'react';

import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import TextField, { type TextFieldProps } from './TextField';

type ControlledTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to one field of a react-hook-form form. */
const ControlledTextField = <Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: ControlledTextFieldProps<Values, Output>): ReactNode => (
    <Controller
        control={control}
        name={name}
        render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
            <TextField
                {...props}
                ref={ref}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                errorText={error?.message}
            />
        )}
    />
);

export default ControlledTextField;
