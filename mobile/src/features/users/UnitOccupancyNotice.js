import { Notice } from '../../components/Notice';

/** Tells a manager who already lives in the unit that a pending `user` has claimed. */
export function UnitOccupancyNotice({ user: { unitLabel, unitResidentNames } }) {
  if (!unitLabel) {
    return null;
  }
  if (unitResidentNames.length === 0) {
    return <Notice tone="neutral" icon="door" message={`No one is registered in ${unitLabel} yet`} />;
  }
  return (
    <Notice
      tone="warning"
      icon="account-multiple-outline"
      message={`Already in ${unitLabel}: ${unitResidentNames.join(', ')}`}
    />
  );
}
