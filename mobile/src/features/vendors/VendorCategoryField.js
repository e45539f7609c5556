import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FilterPills } from '../../components/FilterPills';
import { TextField } from '../../components/forms/TextField';
import { spacing } from '../../styles/tokens';
import { ILLUSTRATED_CATEGORIES } from './VendorArtwork';

const SUGGESTIONS = ILLUSTRATED_CATEGORIES.map((category) => ({ value: category, label: category }));

/** Free text, with the categories that have their own artwork as suggestions. */
export function VendorCategoryField({ form, nextField }) {
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <View style={styles.field}>
      <TextField
        form={form}
        name="category"
        label="Category"
        placeholder="Pick one below or type your own"
        nextField={nextField}
      />
      <FilterPills
        isOutlined
        options={SUGGESTIONS}
        value={category}
        onChange={(value) => form.setValue('category', value, { shouldDirty: true, shouldValidate: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
