import { formatMoney } from '@fanlight/contracts/money';
import { isPast } from 'date-fns';
import { callPhoneNumber } from '../../components/links';
import { useSheets } from '../../components/sheets/SheetProvider';
import { TextButton } from '../../components/TextButton';
import { announceFailure } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { useCancelAmenityBookingMutation } from './bookingApi';

export function CancelOwnBookingButton({ booking }) {
  const { currency, timeZone, deskPhone } = useBuilding();
  const { confirmAction } = useSheets();
  const [cancelAmenityBooking] = useCancelAmenityBookingMutation();
  const [confirmCancellation, isCancelling] = useAction(
    () => cancelAmenityBooking({ id: booking.id }).unwrap(),
    {
      successMessage: 'Your booking was cancelled',
      confirmation: {
        title: 'Cancel this booking?',
        message: booking.paymentId
          ? `The ${formatMoney(booking.feeCents, currency)} fee is refunded, and others can book this time.`
          : 'Others will be able to book this time.',
        confirmLabel: 'Yes, cancel it',
        cancelLabel: 'Keep booking',
        isDestructive: true,
      },
    },
  );

  async function explainPassedDeadline() {
    const title = 'It is too late to cancel';
    const deadlineText = `The deadline was ${formatDayAndTimeInSentence(booking.cancelDeadline, timeZone)}.`;
    if (!deskPhone) {
      announceFailure(`${title}. ${deadlineText}`);
      return;
    }
    const shouldCall = await confirmAction({
      title,
      message: `${deadlineText} If something has come up, talk to the front desk.`,
      confirmLabel: 'Call the front desk',
      cancelLabel: 'Keep booking',
    });
    if (shouldCall) {
      callPhoneNumber(deskPhone);
    }
  }

  function handlePress() {
    const isLate = booking.status === 'confirmed' && isPast(booking.cancelDeadline);
    return isLate ? explainPassedDeadline() : confirmCancellation();
  }

  return <TextButton label="Cancel booking" tone="danger" disabled={isCancelling} onPress={handlePress} />;
}
