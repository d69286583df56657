import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import OptionPicker from '@/components/primitives/OptionPicker';
import SearchField from '@/components/primitives/SearchField';
import type { CatalogFilter } from '@/hooks/useCatalogFilter';
import { spacing } from '@/theme/tokens';

type CatalogFilterControlsProps = { filter: CatalogFilter; bleedWidth?: number };

const CatalogFilterControls = ({ filter, bleedWidth }: CatalogFilterControlsProps): ReactNode => (
    <View style={styles.controls}>
        <SearchField
            label="Search products or finishes"
            value={filter.searchText}
            onChangeText={filter.setSearchText}
        />
        <OptionPicker
            label="Category"
            isScrollable
            bleedWidth={bleedWidth}
            options={[{ value: null, label: 'All' }, ...filter.categories.map((value) => ({ value, label: value }))]}
            value={filter.category}
            onChange={filter.setCategory}
        />
    </View>
);

export default CatalogFilterControls;

const styles = StyleSheet.create({ controls: { width: '100%', gap: spacing.sm } });
