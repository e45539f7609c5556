import { MAX_IMPORT_MEGABYTES } from '@fanlight/contracts/units';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { artworkColors, colors, radii, shadows, spacing } from '../../styles/tokens';

const SAMPLE_ROWS = [
  ['1A', '1'],
  ['1B', '1'],
  ['PH2', '14'],
];

function SampleRow({ cells, isHeader = false }) {
  return (
    <View style={[styles.row, isHeader && styles.headerRow]}>
      {cells.map((cell) => (
        <AppText
          key={cell}
          variant="control"
          color={isHeader ? colors.inverseText : colors.text}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export function ImportInstructions() {
  return (
    <>
      <View accessible role="img" aria-label="A sheet with Unit and Floor columns" style={styles.backdrop}>
        <View style={styles.table}>
          <SampleRow isHeader cells={['Unit', 'Floor']} />
          {SAMPLE_ROWS.map((cells) => (
            <SampleRow key={cells[0]} cells={cells} />
          ))}
        </View>
      </View>
      <RowGroup>
        <ItemRow
          isExpanded
          icon="table-headers-eye"
          title="Name two columns"
          subtitle="Unit and Floor, in any order. Other columns are ignored."
        />
        <ItemRow
          isExpanded
          icon="content-save-outline"
          title="Save as “CSV UTF-8”"
          subtitle={`Up to 10,000 rows and ${MAX_IMPORT_MEGABYTES} MB.`}
        />
        <ItemRow
          isExpanded
          icon="eye-check-outline"
          title="Check the preview"
          subtitle="Nothing changes until you confirm."
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: artworkColors.cream,
  },
  table: {
    ...shadows.card,
    width: 220,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.primary },
  cell: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
