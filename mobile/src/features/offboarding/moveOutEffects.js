import { formatMoney } from '@fanlight/contracts/money';
import { formatCount } from '../../utils/textFormat';

/** Returns ItemRow props for what a move-out does to the account itself. */
export function listAccessEffects({ user }) {
  return [
    {
      icon: 'key-remove',
      title: 'Key card stops working',
      subtitle: 'The account is suspended and signed out on every phone.',
    },
    user.unitLabel && {
      icon: 'door-open',
      title: `Leaves unit ${user.unitLabel}`,
      subtitle: 'The next occupant sees none of their history.',
    },
  ].filter(Boolean);
}

/** Returns ItemRow props for each kind of record that `preview` counts at least one of. */
export function listRecordEffects(preview, currency) {
  const { visitorCount, bookingCount, refundCents, rsvpCount, listingCount, entryPermissionCount } = preview;
  return [
    visitorCount > 0 && {
      icon: 'account-clock-outline',
      title: formatCount(visitorCount, 'visitor pass', 'visitor passes'),
      subtitle: 'Will be cancelled',
    },
    bookingCount > 0 && {
      icon: 'calendar-remove-outline',
      title: formatCount(bookingCount, 'upcoming booking'),
      subtitle:
        refundCents > 0
          ? `Will be cancelled, with ${formatMoney(refundCents, currency)} refunded`
          : 'Will be cancelled',
    },
    rsvpCount > 0 && {
      icon: 'party-popper',
      title: formatCount(rsvpCount, 'event RSVP'),
      subtitle: 'Will be withdrawn',
    },
    listingCount > 0 && {
      icon: 'storefront-outline',
      title: formatCount(listingCount, 'listing'),
      subtitle: 'Will be removed',
    },
    entryPermissionCount > 0 && {
      icon: 'wrench-outline',
      title: formatCount(entryPermissionCount, 'open request'),
      subtitle: 'Will lose permission to enter',
    },
  ].filter(Boolean);
}
