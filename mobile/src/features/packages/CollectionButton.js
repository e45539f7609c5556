import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useSheets } from '../../components/sheets/SheetProvider';
import { announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { formatUnit } from '../people/peopleLabels';
import { useRecordCollectionMutation } from './packageApi';
import { formatPackageTitle } from './packageLabels';

const OTHER_COLLECTOR_OPTION = {
  value: 'other',
  label: 'Someone else',
  description: 'Enter their name',
  icon: 'account-edit-outline',
  tone: 'neutral',
};

function listCollectorOptions({ recipients, unitLabel }) {
  const recipientOptions = recipients.map(({ id, name }) => ({
    value: id,
    label: name,
    description: formatUnit(unitLabel),
    icon: 'account-outline',
  }));
  return [...recipientOptions, OTHER_COLLECTOR_OPTION];
}

/** Asks who is collecting `parcel`, and records it. */
export function CollectionButton({ parcel, ...buttonProps }) {
  const navigation = useNavigation();
  const { chooseOption } = useSheets();
  const [recordCollection, { isLoading }] = useRecordCollectionMutation();
  const [chooseCollector] = useAction(async () => {
    const collectorId = await chooseOption({
      title: 'Who is collecting it?',
      options: listCollectorOptions(parcel),
    });
    if (collectorId === OTHER_COLLECTOR_OPTION.value) {
      navigation.navigate('CollectionForm', { parcel });
    } else if (collectorId) {
      const { collectorName } = await recordCollection({ id: parcel.id, collectorId }).unwrap();
      announceSuccess(`Handed to ${collectorName}`);
    }
  });

  return (
    <Button
      label="Hand over"
      aria-label={`Hand over ${formatPackageTitle(parcel)} for ${parcel.unitLabel}`}
      isBusy={isLoading}
      onPress={chooseCollector}
      {...buttonProps}
    />
  );
}
