import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { FilterPills } from '../FilterPills';
import { TextField } from './TextField';

/** A TextField with a row of `suggestions`, strings that fill it in one tap. */
export function SuggestionField({ form, name, suggestions, ...fieldProps }) {
  const value = useWatch({ control: form.control, name });
  return (
    <View style={styles.field}>
      <TextField form={form} name={name} {...fieldProps} />
      <FilterPills
        isOutlined
        isFormControl
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={value}
        onChange={(suggestion) =>
          form.setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
