import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { FilterPills } from './FilterPills';

/** FilterPills above the list of a tab's section. */
export function SectionFilters(pillProps) {
  return (
    <View style={styles.filters}>
      <FilterPills isOutlined {...pillProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
