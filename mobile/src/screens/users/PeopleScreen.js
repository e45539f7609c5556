import { useState } from 'react';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import { PeopleArtwork } from '../../features/users/PeopleArtwork';
import { userApi } from '../../features/users/userApi';
import { UserRow } from '../../features/users/UserRow';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';

const QUERIES_BY_FILTER = {
  residents: { status: 'active', group: 'residents' },
  team: { status: 'active', group: 'team' },
  pending: { status: 'pending' },
  suspended: { status: 'suspended' },
};

const EMPTY_TEXTS_BY_FILTER = {
  residents: { title: 'No residents yet', hint: 'They sign up, and you approve them.' },
  team: { title: 'No team yet', hint: 'Invite the people who work in the building.' },
  pending: { title: 'No one is waiting', hint: 'Residents appear here when they sign up.' },
  suspended: { title: 'No one is suspended', hint: 'People you suspend or move out go here.' },
};

function renderUser(user) {
  return <UserRow user={user} />;
}

export function PeopleScreen({ navigation }) {
  const [filter, setFilter] = useState('residents');
  const [search, setSearch] = useState('');
  // A search covers everyone, because a manager may not know the status of the person they need.
  const list = useCachedList(userApi.endpoints.listUsers, search ? { search } : QUERIES_BY_FILTER[filter]);
  const counts = useLastDefinedValue(list.firstPage?.counts);
  const filterOptions = [
    { value: 'residents', label: 'Residents', count: counts?.residents },
    { value: 'team', label: 'Team', count: counts?.team },
    { value: 'pending', label: 'Waiting', count: counts?.pending },
    { value: 'suspended', label: 'Suspended', count: counts?.suspended },
  ];

  return (
    <Screen
      title="People"
      headerAction={<TextButton label="Invite staff" onPress={() => navigation.navigate('InviteStaff')} />}
      headerContent={
        <>
          <SearchField placeholder="Name, unit or email" onSearch={setSearch} />
          {!search && <FilterPills options={filterOptions} value={filter} onChange={setFilter} />}
        </>
      }
    >
      <PagedList
        key={filter}
        list={list}
        renderItem={renderUser}
        empty={
          search
            ? describeEmptySearch(search)
            : { ...EMPTY_TEXTS_BY_FILTER[filter], artwork: <PeopleArtwork /> }
        }
      />
    </Screen>
  );
}
