import { expandUnitLayout, unitLayoutSchema } from '@fanlight/contracts/units';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { LayoutPreview } from '../../features/units/LayoutPreview';
import { useGenerateUnitsMutation } from '../../features/units/unitApi';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';
import { spacing } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';

const DEFAULT_LAYOUT = {
  firstFloor: '1',
  lastFloor: '10',
  unitsPerFloor: '6',
  pattern: 'floor_letter',
  prefix: '',
  skipsFloor13: false,
};

const PATTERN_OPTIONS = [
  { value: 'floor_letter', label: 'Letters: 2A, 2B' },
  { value: 'floor_number', label: 'Digits: 201, 202' },
  { value: 'floor_hyphen_number', label: 'Dashes: 2-1, 2-2' },
  { value: 'sequence', label: 'In order: 1, 2, 3' },
];

export function GenerateUnitsScreen() {
  const [generateUnits] = useGenerateUnitsMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: unitLayoutSchema,
    defaultValues: DEFAULT_LAYOUT,
    onSave: (layout) => generateUnits(layout).unwrap(),
    onSaved({ newCount, existingCount }) {
      const existingText = existingCount > 0 && `${existingCount} already here`;
      announceSuccess(joinDetails(`${formatCount(newCount, 'unit')} added`, existingText));
      closeScreen();
    },
  });
  const values = useWatch({ control: form.control });
  const units = unitLayoutSchema.isValidSync(values) ? expandUnitLayout(unitLayoutSchema.cast(values)) : [];
  const includesFloor13 = Number(values.firstFloor) <= 13 && Number(values.lastFloor) >= 13;
  const numberFieldProps = { form, inputMode: 'numeric', selectTextOnFocus: true, style: styles.numberField };

  return (
    <FormScreen
      title="Generate units"
      form={form}
      submitLabel={units.length > 0 ? `Add ${formatCount(units.length, 'unit')}` : 'Add units'}
    >
      <LayoutPreview units={units} />
      <View style={styles.numberFields}>
        <TextField name="firstFloor" label="First floor" nextField="lastFloor" {...numberFieldProps} />
        <TextField name="lastFloor" label="Top floor" nextField="unitsPerFloor" {...numberFieldProps} />
        <TextField name="unitsPerFloor" label="Units a floor" {...numberFieldProps} />
      </View>
      <ChoiceField
        form={form}
        name="pattern"
        label="Numbering"
        hint="Units you already have stay as they are."
        options={PATTERN_OPTIONS}
      />
      <TextField
        form={form}
        name="prefix"
        label="Prefix"
        isOptional
        placeholder="For a wing or tower, like N-"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {includesFloor13 && <SwitchField form={form} name="skipsFloor13" label="Skip floor 13" />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  numberFields: { flexDirection: 'row', gap: spacing.sm },
  numberField: { flex: 1 },
});
