import { pollSchema } from '@fanlight/contracts/polls';
import { addDays, roundToNearestMinutes } from 'date-fns';
import { useState } from 'react';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { announceSuccess } from '../../components/toasts';
import { useCreatePollMutation } from '../../features/polls/pollApi';
import { PollOptionsField } from '../../features/polls/PollOptionsField';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const DEFAULT_DURATION_DAYS = 7;

export function PollFormScreen() {
  const replaceScreen = useReplaceScreen();
  const [now] = useState(() => new Date());
  const [createPoll] = useCreatePollMutation();
  const form = useSaveForm({
    schema: pollSchema,
    defaultValues: {
      question: '',
      options: ['', ''],
      closesAt: addDays(roundToNearestMinutes(now, { nearestTo: 30 }), DEFAULT_DURATION_DAYS),
    },
    onSave: (values) => createPoll(values).unwrap(),
    onSaved() {
      announceSuccess('Poll published');
      replaceScreen('Tabs', { screen: 'Community', params: { screen: 'Polls' } });
    },
  });

  return (
    <FormScreen title="New poll" form={form} submitLabel="Publish poll">
      <TextField
        form={form}
        name="question"
        label="Question"
        placeholder="What would you like to ask?"
        multiline
      />
      <PollOptionsField form={form} />
      <DateTimeField form={form} name="closesAt" label="Voting closes" minimumDate={now} />
      <Notice
        tone="neutral"
        icon="incognito"
        message="Everyone is notified and can vote once. No one can see who chose what."
      />
    </FormScreen>
  );
}
