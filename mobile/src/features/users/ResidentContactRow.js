import { IconCircle } from '../../components/IconCircle';
import { ItemRow } from '../../components/ItemRow';
import { callPhoneNumber, openLink } from '../../components/links';
import { PersonAvatar } from '../../components/PersonAvatar';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';

const NON_BREAKING_SPACE = '\u00a0';

/** A tap calls the resident, or starts an email when there is no phone number. */
export function ResidentContactRow({ resident }) {
  const { name, unitLabel, phone, email } = resident;
  const phoneText = phone ? phone.replace(/\s/g, NON_BREAKING_SPACE) : 'No phone';
  return (
    <ItemRow
      aria-label={`${phone ? 'Call' : 'Email'} ${name}, unit ${unitLabel}`}
      leading={<PersonAvatar person={resident} />}
      title={name}
      subtitle={joinDetails(formatUnit(unitLabel), phoneText)}
      trailing={
        phone ? (
          <IconCircle icon="phone" tone="success" />
        ) : (
          <IconCircle icon="email-outline" tone="neutral" />
        )
      }
      onPress={() => (phone ? callPhoneNumber(phone) : openLink(`mailto:${email}`))}
    />
  );
}
