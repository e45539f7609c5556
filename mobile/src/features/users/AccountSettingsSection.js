import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { MenuLink, MenuSection } from '../../components/MenuSection';
import { useSheets } from '../../components/sheets/SheetProvider';
import { announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit, ROLE_LABELS } from '../people/peopleLabels';
import { useIssueOneTimeCodeMutation, useUpdateUserMutation } from './userApi';
import { getRoleOption, ROLE_OPTIONS } from './userLabels';

function describeRoleChange(user, role) {
  const { label, description } = getRoleOption(role);
  return {
    title: `Change the role of ${user.name}?`,
    message: `${label}: ${description}`,
    confirmLabel: `Change to ${label.toLowerCase()}`,
  };
}

function describeHousehold({ unitLabel, unitResidentNames }) {
  const otherResidents = unitResidentNames.length > 0 && `with ${unitResidentNames.join(', ')}`;
  return joinDetails(formatUnit(unitLabel) ?? 'No unit', otherResidents);
}

function RoleRow({ user }) {
  const { chooseOption, confirmAction } = useSheets();
  const [updateUser] = useUpdateUserMutation();
  const [changeRole] = useAction(async () => {
    const role = await chooseOption({
      title: 'Choose a role',
      options: ROLE_OPTIONS,
      selectedValue: user.role,
    });
    if (role && role !== user.role && (await confirmAction(describeRoleChange(user, role)))) {
      await updateUser({ id: user.id, role }).unwrap();
      announceSuccess('Role changed');
    }
  });
  return (
    <ItemRow
      icon="badge-account-outline"
      title="Change role"
      subtitle={ROLE_LABELS[user.role]}
      onPress={changeRole}
    />
  );
}

function OneTimeCodeRow({ user }) {
  const navigation = useNavigation();
  const [issueOneTimeCode] = useIssueOneTimeCodeMutation();
  const [issueCode, isIssuing] = useAction(
    async () => navigation.navigate('IssuedCode', await issueOneTimeCode(user.id).unwrap()),
    {
      confirmation: {
        title: 'Issue a one-time code?',
        message: `Whoever has the code can take over this account, so give it only to ${user.name}. Any earlier code stops working.`,
        confirmLabel: 'Issue code',
      },
    },
  );
  const purpose = user.hasPassword ? 'For a forgotten password' : 'Replaces the invitation code';
  return (
    <ItemRow
      icon="lock-reset"
      title="Issue a one-time code"
      subtitle={isIssuing ? 'Issuing…' : purpose}
      onPress={issueCode}
    />
  );
}

export function AccountSettingsSection({ user }) {
  return (
    <MenuSection title="Manage">
      <RoleRow user={user} />
      <MenuLink
        routeName="UnitTransfer"
        params={{ user }}
        icon="door"
        title={user.unitId ? 'Transfer to another unit' : 'Assign a unit'}
        subtitle={describeHousehold(user)}
      />
      {user.status !== 'suspended' && <OneTimeCodeRow user={user} />}
    </MenuSection>
  );
}
