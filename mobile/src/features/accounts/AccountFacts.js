import { FactColumns } from '../../components/FactColumns';
import { useBuilding } from '../../hooks/useAppContext';
import { formatInZone } from '../../utils/timeFormat';
import { ROLE_LABELS } from '../people/peopleLabels';

export function AccountFacts({ user }) {
  const { timeZone } = useBuilding();
  const facts = [
    { label: 'Unit', value: user.unitLabel },
    { label: 'Role', value: ROLE_LABELS[user.role] },
    { label: 'Joined', value: formatInZone(user.createdAt, timeZone, 'MMM yyyy') },
  ];
  return <FactColumns facts={facts} valueVariant="bodyStrong" />;
}
