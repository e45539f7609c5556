import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { Sheet } from '../sheets/Sheet';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

function SearchableOptions({ searchPlaceholder, OptionList, onSelect }) {
  const [search, setSearch] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField autoFocus placeholder={searchPlaceholder} onSearch={setSearch} />
      </View>
      <OptionList search={search} onSelect={onSelect} />
    </>
  );
}

/**
 * A field whose value is chosen from a searchable list in a sheet.
 * `OptionList` receives `search` and calls `onSelect({ value, text })`. `initialText` describes a default value.
 * With `isOptional`, a button clears the value to null.
 */
export function SearchPickerField({
  form,
  name,
  label,
  icon,
  placeholder,
  hint,
  initialText,
  isOptional = false,
  ...optionsProps
}) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(initialText);

  const selectOption = useCallback(
    (option) => {
      onChange(option.value);
      setText(option.text);
      setIsOpen(false);
    },
    [onChange],
  );

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={fieldState.error}>
      <View style={styles.row}>
        <PickerButton
          label={label}
          icon={icon}
          text={value ? text : undefined}
          placeholder={placeholder}
          isInvalid={fieldState.invalid}
          onPress={() => setIsOpen(true)}
          style={styles.picker}
        />
        {isOptional && Boolean(value) && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            iconSize={20}
            fill={colors.neutralFill}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <Sheet isTall title={placeholder} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SearchableOptions onSelect={selectOption} {...optionsProps} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picker: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
