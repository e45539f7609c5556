import { useState } from 'react';
import { DoorArtwork } from '../../components/artwork/DoorArtwork';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { useCachedList } from '../../hooks/useCachedQuery';
import { conversationApi } from './conversationApi';

const NO_NEIGHBORS = {
  artwork: <DoorArtwork />,
  title: 'No neighbors yet',
  hint: 'People appear here once they have joined.',
};

/** A screen with the building's searchable directory. `listHeader` shows until the user searches. */
export function NeighborPicker({ title, renderPerson, listHeader, footer }) {
  const [search, setSearch] = useState('');
  const list = useCachedList(conversationApi.endpoints.listNeighbors, { search });

  return (
    <Screen
      title={title}
      headerContent={<SearchField placeholder="Search neighbors" onSearch={setSearch} />}
      footer={footer}
    >
      <PagedList
        list={list}
        renderItem={renderPerson}
        header={search ? null : listHeader}
        empty={search ? describeEmptySearch(search) : NO_NEIGHBORS}
      />
    </Screen>
  );
}
