import { unitTransferSchema } from '@fanlight/contracts/users';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { announceSuccess } from '../../components/toasts';
import { UnitField } from '../../features/units/UnitField';
import { useUpdateUserMutation } from '../../features/users/userApi';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

export function UnitTransferScreen({ route }) {
  const { user } = route.params;
  const [updateUser] = useUpdateUserMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: unitTransferSchema,
    defaultValues: { unitId: null },
    onSave: ({ unitId }) => updateUser({ id: user.id, unitId }).unwrap(),
    onSaved({ unitLabel }) {
      announceSuccess(`${user.name} is now in unit ${unitLabel}`);
      closeScreen();
    },
  });

  return (
    <FormScreen
      title={user.unitId ? 'Transfer to another unit' : 'Assign a unit'}
      form={form}
      submitLabel="Save unit"
    >
      <RowGroup>
        <ItemRow
          leading={<PersonAvatar person={user} />}
          title={user.name}
          subtitle={user.unitId ? `Now in unit ${user.unitLabel}` : 'No unit'}
        />
      </RowGroup>
      <UnitField form={form} label="New unit" />
      <View>
        <SectionHeading title="What happens" />
        <ItemRow
          isExpanded
          icon="key-outline"
          tone="success"
          title="Account and key card stay"
          subtitle="They do not need to sign in again."
        />
        <ItemRow
          isExpanded
          icon="account-arrow-right-outline"
          tone="info"
          title="Expected visitors follow"
          subtitle="The desk sends them to the new unit."
        />
        {user.unitId && (
          <ItemRow
            isExpanded
            icon="door-closed-lock"
            tone="warning"
            title="Permission to enter ends"
            subtitle={`Their open requests no longer let staff into ${user.unitLabel}.`}
          />
        )}
      </View>
    </FormScreen>
  );
}
