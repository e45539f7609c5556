import { hasStaffAccess } from '@fanlight/contracts/roles';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { callPhoneNumber } from '../../components/links';
import { Notice } from '../../components/Notice';
import { useBuilding } from '../../hooks/useAppContext';
import { useCurrentUser } from '../session/sessionSlice';

const PRIORITY_OPTIONS = [
  { value: 'normal', label: 'Normal', icon: 'clock-outline' },
  { value: 'urgent', label: 'Urgent', icon: 'alert-outline' },
];

function UrgentNotice() {
  const { deskPhone } = useBuilding();
  return (
    <Notice
      tone="warning"
      message="Can’t wait? Tell the desk too. For fire or a gas leak, call emergency services first."
      action={deskPhone && { label: 'Call the desk', onPress: () => callPhoneNumber(deskPhone) }}
    />
  );
}

export function PriorityField({ form }) {
  const user = useCurrentUser();
  const priority = useWatch({ control: form.control, name: 'priority' });
  return (
    <>
      <ChoiceField form={form} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      {priority === 'urgent' && !hasStaffAccess(user) && <UrgentNotice />}
    </>
  );
}
