import { formatContactUrl } from '@fanlight/contracts/contactUrls';
import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { openLink } from '../../components/links';

const WEBSITE_LABELS = { icon: 'web', name: 'Website', actionLabel: 'Visit website' };
const LABELS_BY_SCHEME = {
  tel: { icon: 'phone-outline', name: 'Phone', actionLabel: 'Call' },
  mailto: { icon: 'email-outline', name: 'Email', actionLabel: 'Send an email' },
  http: WEBSITE_LABELS,
  https: WEBSITE_LABELS,
};

function getContactLabels(contactUrl) {
  const [scheme] = contactUrl.split(':');
  return LABELS_BY_SCHEME[scheme];
}

export function VendorContactRow({ contactUrl }) {
  const { icon, name } = getContactLabels(contactUrl);
  return <ItemRow icon={icon} title={formatContactUrl(contactUrl)} subtitle={name} />;
}

export function VendorContactButton({ contactUrl }) {
  const { icon, actionLabel } = getContactLabels(contactUrl);
  return <Button label={actionLabel} icon={icon} onPress={() => openLink(contactUrl)} />;
}
