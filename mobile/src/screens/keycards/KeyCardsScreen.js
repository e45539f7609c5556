import { CREDENTIAL_LIFETIME_HOURS } from '@fanlight/contracts/keycards';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { keyCardApi } from '../../features/keycards/keyCardApi';
import { KeyCardArtwork } from '../../features/keycards/KeyCardArtwork';
import { CARD_STATE_PILLS } from '../../features/keycards/keyCardLabels';
import { KeyCardRow } from '../../features/keycards/KeyCardRow';
import { useCachedList } from '../../hooks/useCachedQuery';

const STATE_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(CARD_STATE_PILLS).map(([value, { label }]) => ({ value, label })),
];

const EXPIRY_EXPLANATION = `A card expires after ${CREDENTIAL_LIFETIME_HOURS} hours away from the app, and renews when its holder opens it online.`;

const EMPTY_TEXTS_BY_STATE = {
  all: { title: 'No key cards yet', hint: 'Everyone you approve gets one.' },
  active: { title: 'No active cards', hint: 'Everyone you approve gets one.' },
  expired: { title: 'No expired cards', hint: 'Every card has been renewed in the last day.' },
  revoked: { title: 'No disabled cards', hint: 'Cards you revoke are listed here.' },
};

function renderCard(card) {
  return <KeyCardRow key={card.id} card={card} />;
}

export function KeyCardsScreen({ navigation }) {
  const [state, setState] = useState('all');
  const [search, setSearch] = useState('');
  const list = useCachedList(keyCardApi.endpoints.listKeyCards, { state, search });

  return (
    <Screen
      title="Key cards"
      headerContent={
        <>
          <SearchField placeholder="Name or unit" onSearch={setSearch} />
          <FilterPills options={STATE_OPTIONS} value={state} onChange={setState} />
        </>
      }
      footer={
        <Button
          label="Scan a key card"
          icon="qrcode-scan"
          variant="dark"
          onPress={() => navigation.navigate('ScanKeyCard')}
        />
      }
    >
      <PagedList
        key={state}
        list={list}
        renderItem={renderCard}
        header={state === 'expired' && <Notice message={EXPIRY_EXPLANATION} />}
        empty={
          search
            ? describeEmptySearch(search)
            : { ...EMPTY_TEXTS_BY_STATE[state], artwork: <KeyCardArtwork /> }
        }
      />
    </Screen>
  );
}
