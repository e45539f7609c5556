import { ChoiceField } from '../../components/forms/ChoiceField';
import { TextField } from '../../components/forms/TextField';
import { VISITOR_TYPE_LABELS } from './visitorLabels';

const TYPE_OPTIONS = [
  { value: 'guest', label: VISITOR_TYPE_LABELS.guest, icon: 'account-outline' },
  { value: 'delivery', label: VISITOR_TYPE_LABELS.delivery, icon: 'truck-outline' },
];

/** The fields that a pass and a walk-in share. `children` sit between the name and the note. */
export function VisitorFields({ form, children }) {
  return (
    <>
      <ChoiceField form={form} name="type" label="Who is it?" options={TYPE_OPTIONS} />
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Person or company"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {children}
      <TextField form={form} name="note" label="Note for the desk" isOptional multiline />
    </>
  );
}
