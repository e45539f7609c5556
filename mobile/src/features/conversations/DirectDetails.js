import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useBlockPerson, useUnblockPerson } from '../blocks/useBlockPerson';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { ConversationBanner } from './ConversationBanner';
import { describeNeighbor } from './conversationLabels';

export function DirectDetails({ conversation: { peer, listing, closedReason } }) {
  const [blockPerson] = useBlockPerson(peer);
  const [unblockPerson] = useUnblockPerson(peer);

  return (
    <>
      <ConversationBanner people={[peer]} title={peer.name} caption={describeNeighbor(peer)} />
      {listing && (
        <>
          <SectionHeading title="About this listing" />
          <ListingSummaryRow listing={listing} />
        </>
      )}
      <SectionHeading title="Privacy" />
      <RowGroup>
        <ItemRow
          icon="lock-outline"
          tone="success"
          title="Just the two of you"
          subtitle="No one else sees it in the app."
        />
        {closedReason === 'blocked' ? (
          <ItemRow
            icon="account-check-outline"
            title={`Unblock ${peer.name}`}
            subtitle="Allow their messages and posts again."
            trailing={null}
            onPress={unblockPerson}
          />
        ) : (
          <ItemRow
            icon="account-cancel-outline"
            tone="danger"
            title={`Block ${peer.name}`}
            subtitle="Stop their messages and hide their posts."
            trailing={null}
            onPress={blockPerson}
          />
        )}
      </RowGroup>
    </>
  );
}
