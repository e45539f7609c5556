import { formatMoney } from '@fanlight/contracts/money';
import { View } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { SectionHeading } from '../../components/SectionHeading';
import { useBuilding } from '../../hooks/useAppContext';
import { formatUnit } from '../people/peopleLabels';

export function CancellationEffects({ booking }) {
  const { currency } = useBuilding();
  return (
    <View>
      <SectionHeading title="What happens next" />
      <ItemRow
        leading={<PersonAvatar person={booking.user} />}
        title={`We tell ${booking.user.name}`}
        subtitle="With your reason, if you give one"
      />
      {booking.paymentId && (
        <ItemRow
          icon="cash-refund"
          tone="success"
          title={`${formatMoney(booking.feeCents, currency)} is refunded`}
          subtitle={`To ${formatUnit(booking.unitLabel)}’s account`}
        />
      )}
      <ItemRow
        icon="calendar-check-outline"
        tone="info"
        title="The time opens up"
        subtitle="Anyone can book it again"
      />
    </View>
  );
}
