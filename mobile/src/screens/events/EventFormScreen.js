import { TZDate } from '@date-fns/tz';
import { DEFAULT_EVENT_SCENE, EVENT_SCENES, eventSchema } from '@fanlight/contracts/events';
import { addHours, addWeeks, setHours, startOfHour } from 'date-fns';
import { useState } from 'react';
import { DateTimeRangeFields } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { announceSuccess } from '../../components/toasts';
import { useCreateEventMutation, useUpdateEventMutation } from '../../features/events/eventApi';
import { SceneField } from '../../features/scenes/SceneField';
import { useBuilding } from '../../hooks/useAppContext';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION_HOURS = 2;

function buildDefaultValues(event, timeZone) {
  const nextWeek = addWeeks(startOfHour(TZDate.tz(timeZone)), 1);
  const defaultStart = new Date(setHours(nextWeek, DEFAULT_START_HOUR).getTime());
  return {
    title: event?.title ?? '',
    place: event?.place ?? '',
    scene: event?.scene ?? DEFAULT_EVENT_SCENE,
    description: event?.description ?? '',
    capacity: String(event?.capacity ?? ''),
    start: event ? new Date(event.start) : defaultStart,
    end: event ? new Date(event.end) : addHours(defaultStart, DEFAULT_DURATION_HOURS),
  };
}

/** Edits `params.event`, or creates an event. */
export function EventFormScreen({ route }) {
  const replaceScreen = useReplaceScreen();
  const event = route.params?.event;
  const { timeZone } = useBuilding();
  const [defaultValues] = useState(() => buildDefaultValues(event, timeZone));
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const form = useSaveForm({
    schema: eventSchema,
    defaultValues,
    onSave: (values) => (event ? updateEvent({ id: event.id, ...values }) : createEvent(values)).unwrap(),
    onSaved({ id }) {
      announceSuccess(event ? 'Event updated' : 'Event published');
      replaceScreen('Event', { id });
    },
  });

  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      form={form}
      submitLabel={event ? 'Save changes' : 'Publish event'}
    >
      {event?.rsvpCount > 0 && (
        <Notice icon="bell-outline" message="People going are told if the plans change." />
      )}
      <TextField form={form} name="title" label="Title" placeholder="What is happening?" nextField="place" />
      <TextField
        form={form}
        name="place"
        label="Place"
        placeholder="Lounge, lobby or roof"
        returnKeyType="done"
      />
      <SceneField form={form} scenes={EVENT_SCENES} />
      <DateTimeRangeFields form={form} startName="start" startLabel="Starts" endName="end" endLabel="Ends" />
      <TextField
        form={form}
        name="capacity"
        label="Number of spots"
        isOptional
        placeholder="No limit"
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="description"
        label="About"
        placeholder="What to expect and what to bring"
        isOptional
        multiline
      />
    </FormScreen>
  );
}
