import { packageCollectionSchema } from '@fanlight/contracts/packages';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { ItemRow } from '../../components/ItemRow';
import { SectionHeading } from '../../components/SectionHeading';
import { announceSuccess } from '../../components/toasts';
import { useRecordCollectionMutation } from '../../features/packages/packageApi';
import { ShippingLabel } from '../../features/packages/ShippingLabel';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

/** Records that someone other than a recipient collected `params.parcel`. */
export function CollectionFormScreen({ route }) {
  const { parcel } = route.params;
  const [recordCollection] = useRecordCollectionMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: packageCollectionSchema,
    defaultValues: { collectorName: '' },
    onSave: (values) => recordCollection({ id: parcel.id, ...values }).unwrap(),
    onSaved({ collectorName }) {
      announceSuccess(`Handed to ${collectorName}`);
      closeScreen();
    },
  });

  return (
    <FormScreen title="Hand over package" form={form} submitLabel="Mark as collected">
      <ShippingLabel parcel={parcel} />
      <TextField
        form={form}
        name="collectorName"
        label="Collected by"
        placeholder="Their full name"

        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <View>
        <SectionHeading title="What happens" />
        {parcel.recipients.length > 0 && (
          <ItemRow
            isExpanded
            icon="bell-outline"
            tone="info"
            title="The residents are told"
            subtitle="They see who collected it, and when."
          />
        )}
        <ItemRow
          isExpanded
          icon="check-bold"
          tone="success"
          title="It moves to Collected"
          subtitle="You can undo a handover from there."
        />
      </View>
    </FormScreen>
  );
}
