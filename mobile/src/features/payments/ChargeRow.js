import { formatMoney } from '@fanlight/contracts/money';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { colors, tones } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';

/** A charge, or a refund when `entry.amountCents` is negative. It opens its booking. */
export function ChargeRow({ entry, title, detail }) {
  const navigation = useNavigation();
  const isRefund = entry.amountCents < 0;
  return (
    <ItemRow
      icon={isRefund ? 'arrow-u-left-top' : 'receipt-text-outline'}
      tone={isRefund ? 'success' : 'primary'}
      title={title}
      subtitle={joinDetails(isRefund ? 'Refund' : 'Charge', detail)}
      trailing={
        <AppText variant="bodyStrong" color={isRefund ? tones.success.text : colors.text}>
          {formatMoney(entry.amountCents, entry.currency)}
        </AppText>
      }
      onPress={() => navigation.navigate('Booking', { id: entry.bookingId })}
    />
  );
}
