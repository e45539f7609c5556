import { formatMoney } from '@fanlight/contracts/money';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useBuilding } from '../../hooks/useAppContext';
import { usePayBookingFeeMutation } from './bookingApi';

/** A failure stays beside the button, unlike a toast, because the hold is still running out. */
export function PayFeeButton({ booking }) {
  const { currency } = useBuilding();
  const [payBookingFee, { error, isLoading }] = usePayBookingFeeMutation();

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error.message);
    }
  }, [error]);

  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        label={error ? 'Try again' : `Pay ${formatMoney(booking.feeCents, currency)}`}
        isBusy={isLoading}
        onPress={() => payBookingFee(booking.id)}
      />
    </>
  );
}
