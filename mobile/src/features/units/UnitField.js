import { useCallback } from 'react';
import { DoorArtwork } from '../../components/artwork/DoorArtwork';
import { SearchPickerField } from '../../components/forms/SearchPickerField';
import { ItemRow } from '../../components/ItemRow';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { useCachedList } from '../../hooks/useCachedQuery';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';
import { unitApi } from './unitApi';

const NO_UNITS = {
  artwork: <DoorArtwork />,
  title: 'No units yet',
  hint: 'A manager adds units in the console.',
};

function UnitOptionList({ search, onSelect }) {
  const list = useCachedList(unitApi.endpoints.listUnits, { search });
  const renderUnit = useCallback(
    (unit) => {
      const title = formatUnit(unit.label);
      const residentNames = unit.residentNames.join(', ');
      return (
        <ItemRow
          icon="door"
          title={title}
          subtitle={residentNames || 'No residents yet'}
          onPress={() => onSelect({ value: unit.id, text: joinDetails(title, residentNames) })}
        />
      );
    },
    [onSelect],
  );
  return (
    <PagedList list={list} renderItem={renderUnit} empty={search ? describeEmptySearch(search) : NO_UNITS} />
  );
}

/** A form's `unitId`, for staff and managers. */
export function UnitField(fieldProps) {
  return (
    <SearchPickerField
      name="unitId"
      label="Unit"
      icon="door"
      placeholder="Choose a unit"
      searchPlaceholder="Unit or resident"
      OptionList={UnitOptionList}
      {...fieldProps}
    />
  );
}
