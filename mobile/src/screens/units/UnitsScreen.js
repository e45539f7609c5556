import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { formatUnit } from '../../features/people/peopleLabels';
import { unitApi } from '../../features/units/unitApi';
import { UnitsArtwork } from '../../features/units/UnitsArtwork';
import { UnitsOverview } from '../../features/units/UnitsOverview';
import { useCachedList } from '../../hooks/useCachedQuery';

const NO_UNITS = {
  artwork: <UnitsArtwork />,
  title: 'No units yet',
  hint: 'Residents can sign up once their unit is here.',
};

function getFloorTitle(unit) {
  return `Floor ${unit.floor}`;
}

export function UnitsScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const list = useCachedList(unitApi.endpoints.listUnits, { search });
  const counts = list.firstPage?.counts;
  const renderUnit = useCallback(
    (unit) => (
      <ItemRow
        icon="door"
        tone={unit.residentNames.length > 0 ? 'primary' : 'neutral'}
        title={formatUnit(unit.label)}
        subtitle={unit.residentNames.join(', ') || 'No residents yet'}
        onPress={() => navigation.navigate('UnitForm', { unit })}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      title="Units"
      headerContent={<SearchField placeholder="Unit or resident" onSearch={setSearch} />}
      footer={<Button label="Add a unit" icon="plus" onPress={() => navigation.navigate('UnitForm')} />}
    >
      <PagedList
        list={list}
        renderItem={renderUnit}
        getSectionTitle={getFloorTitle}
        header={counts && <UnitsOverview counts={counts} />}
        empty={search ? describeEmptySearch(search) : NO_UNITS}
      />
    </Screen>
  );
}
