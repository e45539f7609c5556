import { readerSchema } from '@fanlight/contracts/readers';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useEnrollReaderMutation } from '../../features/readers/readerApi';
import { ReaderIntro } from '../../features/readers/ReaderIntro';
import { useSaveForm } from '../../hooks/useSaveForm';
import { ReaderTokenScreen } from './ReaderTokenScreen';

export function ReaderFormScreen() {
  const [enrollReader, { data: reader }] = useEnrollReaderMutation();
  const form = useSaveForm({
    schema: readerSchema,
    defaultValues: { name: '' },
    onSave: (values) => enrollReader(values).unwrap(),
  });

  // Rendered in place, so that the token never enters the navigation state.
  if (reader) {
    return <ReaderTokenScreen reader={reader} />;
  }
  return (
    <FormScreen title="Add reader" form={form} submitLabel="Create token">
      <ReaderIntro
        title="Connect a door"
        hint="Name the door, and you will get a token for the installer to enter into its reader."
      />
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Front door"
        hint="It appears in the access log."
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
