import { joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';

function describeSignUpStep({ unitLabel, email }) {
  return {
    icon: 'check-bold',
    tone: 'success',
    title: 'You signed up',
    detail: joinDetails(formatUnit(unitLabel), email),
  };
}

export function listPendingSteps(user) {
  return [
    describeSignUpStep(user),
    {
      icon: 'account-clock-outline',
      tone: 'warning',
      title: 'A manager checks your unit',
      detail: 'They have been notified',
    },
    {
      icon: 'key-outline',
      tone: 'neutral',
      title: 'Your key card is issued',
      detail: 'The app then opens by itself',
    },
  ];
}

export function listRejectedSteps(user) {
  return [
    describeSignUpStep(user),
    {
      icon: 'close-thick',
      tone: 'danger',
      title: 'A manager did not approve it',
      detail: 'Your account has been deleted',
    },
    {
      icon: 'refresh',
      tone: 'primary',
      title: 'You can sign up again',
      detail: 'Check the unit number on your door',
    },
  ];
}
