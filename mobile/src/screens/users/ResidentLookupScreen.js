import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { SearchField } from '../../components/SearchField';
import { ResidentContactRow } from '../../features/users/ResidentContactRow';
import { ResidentList } from '../../features/users/ResidentList';

function renderResident(resident) {
  return <ResidentContactRow resident={resident} />;
}

export function ResidentLookupScreen() {
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Resident lookup"
      headerContent={<SearchField placeholder="Name or unit" onSearch={setSearch} />}
    >
      <ResidentList search={search} renderResident={renderResident} />
    </Screen>
  );
}
