import { unitSchema } from '@fanlight/contracts/units';
import { Platform } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { announceSuccess } from '../../components/toasts';
import { DoorPreview } from '../../features/units/DoorPreview';
import {
  useCreateUnitMutation,
  useDeleteUnitMutation,
  useUpdateUnitMutation,
} from '../../features/units/unitApi';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

// The numeric keypad of iOS has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

function DeleteUnitButton({ unit }) {
  const closeScreen = useCloseScreen();
  const [deleteUnit] = useDeleteUnitMutation();
  const [runDeletion, isDeleting] = useAction(() => deleteUnit(unit.id).unwrap().then(closeScreen), {
    successMessage: 'Unit deleted',
    confirmation: {
      title: `Delete unit ${unit.label}?`,
      message: 'No one will be able to sign up with it.',
      confirmLabel: 'Yes, delete it',
      cancelLabel: 'Keep unit',
      isDestructive: true,
    },
  });
  return <TextButton label="Delete unit" tone="danger" disabled={isDeleting} onPress={runDeletion} />;
}

/** Edits `params.unit`, or adds a unit. */
export function UnitFormScreen({ route }) {
  const unit = route.params?.unit;
  const [createUnit] = useCreateUnitMutation();
  const [updateUnit] = useUpdateUnitMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: unitSchema,
    defaultValues: { label: unit?.label ?? '', floor: String(unit?.floor ?? '') },
    onSave: (values) => (unit ? updateUnit({ id: unit.id, ...values }) : createUnit(values)).unwrap(),
    onSaved({ label }) {
      announceSuccess(`Unit ${label} ${unit ? 'updated' : 'added'}`);
      closeScreen();
    },
  });
  const residentNames = unit?.residentNames ?? [];
  // Leaving an edited form asks whether to keep editing, which a deleted unit cannot offer.
  const isDeletable = Boolean(unit) && residentNames.length === 0 && !form.formState.isDirty;

  return (
    <FormScreen
      title={unit ? 'Edit unit' : 'New unit'}
      form={form}
      submitLabel={unit ? 'Save changes' : 'Add unit'}
    >
      <DoorPreview form={form} />
      <TextField
        form={form}
        name="label"
        label="Unit number"
        hint="As it appears on the door. Residents enter it to sign up."
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="floor"
      />
      <TextField
        form={form}
        name="floor"
        label="Floor"
        hint="Use -1 for a basement."
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {residentNames.length > 0 && (
        <RowGroup>
          {residentNames.map((name, index) => (
            <ItemRow
              key={index}
              leading={<PersonAvatar person={{ name }} />}
              title={name}
              subtitle="Lives here"
            />
          ))}
        </RowGroup>
      )}
      {isDeletable && <DeleteUnitButton unit={unit} />}
    </FormScreen>
  );
}
