import { packageCollectionSchema } from '@fanlight/contracts/packages';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { announceSuccess } from '../../components/toasts';
import { useRecordCollectionMutation } from '../../features/packages/packageApi';
import { formatPackageTitle, formatRecipientNames } from '../../features/packages/packageLabels';
import { PackageThumbnail } from '../../features/packages/PackageThumbnail';
import { formatUnit } from '../../features/people/peopleLabels';
import { useSaveForm } from '../../hooks/useSaveForm';
import { joinDetails } from '../../utils/textFormat';

/** Records that someone other than a recipient collected `params.parcel`. */
export function CollectionFormScreen({ navigation, route }) {
  const { parcel } = route.params;
  const [recordCollection] = useRecordCollectionMutation();
  const form = useSaveForm({
    schema: packageCollectionSchema,
    defaultValues: { collectorName: '' },
    onSave: (values) => recordCollection({ id: parcel.id, ...values }).unwrap(),
    onSaved({ collectorName }) {
      announceSuccess(`Handed to ${collectorName}`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Hand over package" form={form} submitLabel="Mark as collected">
      <RowGroup>
        <ItemRow
          leading={<PackageThumbnail parcel={parcel} />}
          title={formatPackageTitle(parcel)}
          subtitle={joinDetails(formatUnit(parcel.unitLabel), formatRecipientNames(parcel))}
        />
      </RowGroup>
      <TextField
        form={form}
        name="collectorName"
        label="Collected by"
        placeholder="Their full name"
        hint={parcel.recipients.length > 0 && 'The residents will see this name.'}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
