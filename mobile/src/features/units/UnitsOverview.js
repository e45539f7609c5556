import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { FractionBar } from '../../components/FractionBar';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';

/** The building's occupancy, and the two ways to add many units at once. */
export function UnitsOverview({ counts: { total, floors, occupied } }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {total > 0 && (
        <View style={styles.occupancy}>
          <AppText variant="title">
            {formatCount(total, 'unit')} on {formatCount(floors, 'floor')}
          </AppText>
          <FractionBar value={occupied} total={total} />
          <Caption>{occupied} with a resident on Fanlight</Caption>
        </View>
      )}
      <ItemRow
        icon="auto-fix"
        title="Generate units"
        subtitle="From floors and a pattern"
        onPress={() => navigation.navigate('GenerateUnits')}
      />
      <ItemRow
        icon="file-table-outline"
        tone="success"
        title="Import units"
        subtitle="From a spreadsheet"
        onPress={() => navigation.navigate('ImportUnits')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  occupancy: { gap: spacing.sm, paddingVertical: spacing.lg },
});
