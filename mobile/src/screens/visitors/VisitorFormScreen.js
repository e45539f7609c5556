import { findVisitWindowErrors, MAX_VISIT_ADVANCE_DAYS, visitorSchema } from '@fanlight/contracts/visitors';
import { addDays, addHours, roundToNearestMinutes } from 'date-fns';
import { useState } from 'react';
import { DateTimeRangeFields } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { announceSuccess } from '../../components/toasts';
import { useCreateVisitorMutation, useUpdateVisitorMutation } from '../../features/visitors/visitorApi';
import { VisitorFields } from '../../features/visitors/VisitorFields';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const DEFAULT_VISIT_HOURS = 4;

const formSchema = visitorSchema.test('visitWindow', (values, { createError }) => {
  const messagesByField = findVisitWindowErrors(values, new Date());
  if (!messagesByField) {
    return true;
  }
  const [path] = Object.keys(messagesByField);
  return createError({ path, message: messagesByField[path] });
});

function buildDefaultValues({ visitor, previousVisitor }, now) {
  const { name = '', type = 'guest', note = '' } = visitor ?? previousVisitor ?? {};
  if (visitor) {
    return {
      name,
      type,
      note,
      windowStart: new Date(visitor.windowStart),
      windowEnd: new Date(visitor.windowEnd),
    };
  }
  const windowStart = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'floor' });
  return { name, type, note, windowStart, windowEnd: addHours(windowStart, DEFAULT_VISIT_HOURS) };
}

/** Edits `params.visitor`, invites `params.previousVisitor` again, or adds a new visitor. */
export function VisitorFormScreen({ route: { params = {} } }) {
  const replaceScreen = useReplaceScreen();
  const { visitor } = params;
  const [now] = useState(() => new Date());
  const [createVisitor] = useCreateVisitorMutation();
  const [updateVisitor] = useUpdateVisitorMutation();
  const form = useSaveForm({
    schema: formSchema,
    defaultValues: buildDefaultValues(params, now),
    onSave: (values) =>
      (visitor ? updateVisitor({ id: visitor.id, ...values }) : createVisitor(values)).unwrap(),
    onSaved({ id }) {
      announceSuccess(visitor ? 'Pass updated' : 'Pass created');
      replaceScreen('VisitorPass', { id });
    },
  });

  return (
    <FormScreen
      title={visitor ? 'Edit pass' : 'Add visitor'}
      form={form}
      submitLabel={visitor ? 'Save changes' : 'Create pass'}
    >
      <VisitorFields form={form}>
        <DateTimeRangeFields
          form={form}
          startName="windowStart"
          startLabel="From"
          endName="windowEnd"
          endLabel="Until"
          maximumStartDate={addDays(now, MAX_VISIT_ADVANCE_DAYS)}
        />
      </VisitorFields>
    </FormScreen>
  );
}
