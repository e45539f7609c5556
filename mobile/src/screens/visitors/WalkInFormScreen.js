import { walkInSchema } from '@fanlight/contracts/visitors';
import { FormScreen } from '../../components/forms/FormScreen';
import { announceSuccess } from '../../components/toasts';
import { UnitField } from '../../features/units/UnitField';
import { useCheckInWalkInMutation } from '../../features/visitors/visitorApi';
import { VisitorFields } from '../../features/visitors/VisitorFields';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

export function WalkInFormScreen() {
  const [checkInWalkIn] = useCheckInWalkInMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: walkInSchema,
    defaultValues: { name: '', type: 'guest', unitId: null, note: '' },
    onSave: (values) => checkInWalkIn(values).unwrap(),
    onSaved(visitor) {
      announceSuccess(`${visitor.name} is checked in`);
      closeScreen();
    },
  });

  return (
    <FormScreen title="Add walk-in" form={form} submitLabel="Check in">
      <VisitorFields form={form}>
        <UnitField form={form} label="Visiting" hint="Everyone who lives there is notified." />
      </VisitorFields>
    </FormScreen>
  );
}
