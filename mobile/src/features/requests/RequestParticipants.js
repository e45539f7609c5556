import { isClosedStatus } from '@fanlight/contracts/requests';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ItemRow } from '../../components/ItemRow';
import { callPhoneNumber } from '../../components/links';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { useSheets } from '../../components/sheets/SheetProvider';
import { announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { colors } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { formatUnit, ROLE_LABELS } from '../people/peopleLabels';
import { useAssignRequestMutation, useLazyListAssigneesQuery } from './requestApi';

const NO_ASSIGNEE_OPTION = { value: 'none', label: 'No one', icon: 'account-off-outline', tone: 'neutral' };

function buildAssigneeOption({ id, name, role, openRequestCount }) {
  const description = joinDetails(ROLE_LABELS[role], formatCount(openRequestCount, 'open request'));
  return { value: id, label: name, description, icon: 'account-wrench-outline' };
}

function AssignButton({ request }) {
  const { chooseOption } = useSheets();
  const [listAssignees] = useLazyListAssigneesQuery();
  const [assignRequest] = useAssignRequestMutation();
  const [chooseAssignee, isAssigning] = useAction(async () => {
    const { items } = await listAssignees().unwrap();
    const selectedValue = await chooseOption({
      title: 'Assign to',
      options: [...items.map(buildAssigneeOption), NO_ASSIGNEE_OPTION],
      selectedValue: request.assigneeId ?? NO_ASSIGNEE_OPTION.value,
    });
    if (!selectedValue) {
      return;
    }
    const assigneeId = selectedValue === NO_ASSIGNEE_OPTION.value ? null : selectedValue;
    const { assignee } = await assignRequest({ id: request.id, assigneeId }).unwrap();
    announceSuccess(assignee ? `Assigned to ${assignee.name}` : 'No longer assigned');
  });

  return (
    <Button
      isCompact
      variant="tinted"
      label={request.assignee ? 'Reassign' : 'Assign'}
      isBusy={isAssigning}
      onPress={chooseAssignee}
    />
  );
}

/** For staff: the resident to contact, and the assignee. */
export function RequestParticipants({ request }) {
  const { residentName, residentPhone, unitLabel, assignee } = request;
  return (
    <RowGroup>
      <ItemRow
        leading={<PersonAvatar person={{ name: residentName }} />}
        title={residentName}
        subtitle={joinDetails(formatUnit(unitLabel), residentPhone)}
        action={
          residentPhone && (
            <IconButton
              icon="phone-outline"
              label={`Call ${residentName}`}
              color={colors.primary}
              fill={colors.primaryTint}
              onPress={() => callPhoneNumber(residentPhone)}
            />
          )
        }
      />
      <ItemRow
        leading={
          assignee ? (
            <PersonAvatar person={assignee} />
          ) : (
            <IconCircle icon="account-question-outline" tone="neutral" />
          )
        }
        title={assignee?.name ?? 'Not assigned'}
        subtitle={assignee && 'Assigned'}
        action={!isClosedStatus(request.status) && <AssignButton request={request} />}
      />
    </RowGroup>
  );
}
