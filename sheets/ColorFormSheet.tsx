import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import PaletteRow from '@/components/moodboards/editor/PaletteRow';
import ItemPicture from '@/components/moodboards/ItemPicture';
import AppText from '@/components/primitives/AppText';
import ControlledTextField from '@/components/primitives/ControlledTextField';
import type { CloseSheet } from '@/context/sheets';
import { colorFormSchema, type ColorFormValues } from '@/domain/forms/moodboardForms';
import { parseHexColor } from '@/domain/moodboards/hexColors';
import type { CollageItem, ColorItem } from '@/domain/records/moodboard';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const MAX_PALETTE_COUNT = 4;
const PREVIEW_HEIGHT = 88;

type ColorFormSheetProps = {
    /** The color to change. Without it, the sheet adds one. */
    colorItem?: ColorItem;
    /** Their palettes are offered. */
    collageItems: CollageItem[];
    onClose: CloseSheet<ColorFormValues>;
};

const ColorFormSheet = ({ colorItem, collageItems, onClose }: ColorFormSheetProps): ReactNode => {
    const { control, handleSubmit, setValue, formState } = useForm({
        resolver: zodResolver(colorFormSchema),
        defaultValues: { code: colorItem?.ref ?? '', label: colorItem?.label ?? '' },
    });
    const code = parseHexColor(useWatch({ control, name: 'code' }));
    const submitForm = handleSubmit((values) => onClose(values));
    const fieldProps = { control, onSubmitEditing: submitForm };

    return (
        <SheetLayout title={colorItem ? 'Change color' : 'Add a color'} hasUnsavedInput={formState.isDirty}>
            <View style={[styles.preview, { backgroundColor: code ?? colors.input }]} />
            <ControlledTextField
                {...fieldProps}
                name="code"
                label="Color code"
                placeholder="#RRGGBB"
                autoCapitalize="characters"
                autoCorrect={false}
                autoFocus
            />
            <ControlledTextField {...fieldProps} name="label" label="Name (optional)" />
            {collageItems.length > 0 && <AppText variant="label">Or pick one from the board</AppText>}
            {collageItems.slice(0, MAX_PALETTE_COUNT).map((item) => (
                <View key={item.id} style={styles.source}>
                    <ItemPicture item={item} style={styles.thumbnail} />
                    <PaletteRow
                        codes={item.palette}
                        checkedCodes={code === null ? [] : [code]}
                        onPick={(pickedCode) => setValue('code', pickedCode, { shouldValidate: true })}
                    />
                </View>
            ))}
            <SheetActions confirmLabel={colorItem ? 'Save' : 'Add'} onConfirm={submitForm} onCancel={onClose} />
        </SheetLayout>
    );
};

export default ColorFormSheet;

const styles = StyleSheet.create({
    preview: { height: PREVIEW_HEIGHT, borderRadius: radii.card },
    source: { flexDirection: 'row', gap: spacing.md },
    thumbnail: { width: sizes.touchTarget * 1.5, height: sizes.touchTarget, borderRadius: radii.control },
});
