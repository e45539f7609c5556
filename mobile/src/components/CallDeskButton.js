import { Button } from './Button';
import { callPhoneNumber } from './links';

export function CallDeskButton({ deskPhone, ...buttonProps }) {
  return (
    <Button
      label="Call the front desk"
      icon="phone-outline"
      variant="tinted"
      onPress={() => callPhoneNumber(deskPhone)}
      {...buttonProps}
    />
  );
}
