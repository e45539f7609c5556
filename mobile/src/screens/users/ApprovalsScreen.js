import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TextButton } from '../../components/TextButton';
import { announceSuccess } from '../../components/toasts';
import { ApprovalArtwork } from '../../features/users/ApprovalArtwork';
import { ApprovalCard } from '../../features/users/ApprovalCard';
import { useApproveUsersMutation, userApi } from '../../features/users/userApi';
import { useAction } from '../../hooks/useAction';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatCount } from '../../utils/textFormat';

const NO_APPROVALS = {
  artwork: <ApprovalArtwork />,
  title: 'No one is waiting',
  hint: 'Residents appear here when they sign up.',
};

function BulkApprovalButton({ userIds }) {
  const [approveUsers] = useApproveUsersMutation();
  const [approveSelection, isApproving] = useAction(
    async () => {
      const { approvedIds } = await approveUsers(userIds).unwrap();
      announceSuccess(`${formatCount(approvedIds.length, 'person', 'people')} approved`);
    },
    { waitsForRefetch: true },
  );
  return (
    <Button
      label={`Approve ${formatCount(userIds.length, 'person', 'people')}`}
      isBusy={isApproving}
      onPress={approveSelection}
    />
  );
}

export function ApprovalsScreen() {
  const list = useCachedList(userApi.endpoints.listApprovals);
  const [checkedIds, setCheckedIds] = useState([]);
  const listedIds = (list.items ?? []).map((user) => user.id);
  // A checked account leaves the list once any manager has approved or rejected it.
  const selectedIds = listedIds.filter((id) => checkedIds.includes(id));
  const hasSelection = selectedIds.length > 0;

  const toggleUser = useCallback(
    (userId) =>
      setCheckedIds((ids) => (ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId])),
    [],
  );
  const renderApproval = useCallback(
    (user) => (
      <ApprovalCard
        user={user}
        isSelected={checkedIds.includes(user.id)}
        hasButtons={!hasSelection}
        onToggle={toggleUser}
      />
    ),
    [checkedIds, hasSelection, toggleUser],
  );

  return (
    <Screen
      title="Approvals"
      headerAction={
        listedIds.length > 1 && (
          <TextButton
            label={hasSelection ? 'Clear selection' : 'Select all'}
            onPress={() => setCheckedIds(hasSelection ? [] : listedIds)}
          />
        )
      }
      footer={hasSelection && <BulkApprovalButton userIds={selectedIds} />}
    >
      <PagedList list={list} layout="cards" renderItem={renderApproval} empty={NO_APPROVALS} />
    </Screen>
  );
}
