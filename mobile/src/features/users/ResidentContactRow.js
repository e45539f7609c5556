import { IconCircle } from '../../components/IconCircle';
import { ItemRow } from '../../components/ItemRow';
import { callPhoneNumber, startEmail } from '../../components/links';
import { PersonAvatar } from '../../components/PersonAvatar';
import { joinDetails } from '../../utils/textFormat';

/** A tap calls the resident, or starts an email when there is no phone number. */
export function ResidentContactRow({ resident }) {
  const { name, unitLabel, phone, email } = resident;
  return (
    <ItemRow
      aria-label={`${phone ? 'Call' : 'Email'} ${name}, unit ${unitLabel}`}
      leading={<PersonAvatar person={resident} />}
      title={name}
      subtitle={joinDetails(unitLabel, phone ?? 'No phone')}
      trailing={
        phone ? (
          <IconCircle icon="phone" tone="success" />
        ) : (
          <IconCircle icon="email-outline" tone="neutral" />
        )
      }
      onPress={() => (phone ? callPhoneNumber(phone) : startEmail(email))}
    />
  );
}
