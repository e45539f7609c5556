import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { Notice } from '../../components/Notice';
import { blockApi } from '../../features/blocks/blockApi';
import { ShieldArtwork } from '../../features/blocks/ShieldArtwork';
import { useUnblockPerson } from '../../features/blocks/useBlockPerson';
import { NeighborRow } from '../../features/conversations/NeighborRow';
import { useCachedList } from '../../hooks/useCachedQuery';

function BlockedPersonRow({ person }) {
  const [unblockPerson, isUnblocking] = useUnblockPerson(person);
  return (
    <NeighborRow
      person={person}
      action={
        <Button
          isCompact
          variant="tinted"
          label="Unblock"
          aria-label={`Unblock ${person.name}`}
          isBusy={isUnblocking}
          onPress={unblockPerson}
        />
      }
    />
  );
}

function renderBlock(block) {
  return <BlockedPersonRow key={block.id} person={block.person} />;
}

export function BlockedPeopleScreen() {
  const list = useCachedList(blockApi.endpoints.listBlocks);
  return (
    <Screen title="Blocked people">
      <PagedList
        list={list}
        renderItem={renderBlock}
        header={
          list.items?.length > 0 && (
            <Notice
              tone="primary"
              icon="shield-check-outline"
              message="These people cannot message you, and you do not see their posts, comments, listings or group messages."
            />
          )
        }
        empty={{
          artwork: <ShieldArtwork />,
          title: 'No one is blocked',
          hint: 'People you block will be listed here.',
        }}
      />
    </Screen>
  );
}
