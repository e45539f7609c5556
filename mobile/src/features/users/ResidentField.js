import { useCallback } from 'react';
import { SearchPickerField } from '../../components/forms/SearchPickerField';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';
import { ResidentList } from './ResidentList';

function ResidentOptionList({ search, onSelect }) {
  const renderResident = useCallback(
    (resident) => (
      <ItemRow
        leading={<PersonAvatar person={resident} />}
        title={resident.name}
        subtitle={formatUnit(resident.unitLabel)}
        onPress={() => onSelect({ value: resident.id, text: joinDetails(resident.name, resident.unitLabel) })}
      />
    ),
    [onSelect],
  );
  return <ResidentList search={search} renderResident={renderResident} />;
}

/** A form's `residentId`, for staff and managers. */
export function ResidentField(fieldProps) {
  return (
    <SearchPickerField
      name="residentId"
      label="Resident"
      icon="account-outline"
      placeholder="Choose a resident"
      searchPlaceholder="Name or unit"
      OptionList={ResidentOptionList}
      {...fieldProps}
    />
  );
}
