import { buildingSchema, isTimeZone } from '@fanlight/contracts/building';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { announceSuccess } from '../../components/toasts';
import { buildingApi, useUpdateBuildingMutation } from '../../features/building/buildingApi';
import { BuildingPreview } from '../../features/building/BuildingPreview';
import { CurrencyField, TimeZoneField } from '../../features/building/SettingFields';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const TITLE = 'Building settings';
const PHONE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function buildDefaultValues({ isConfigured, name, timeZone, currency, deskPhone }) {
  const values = { name, timeZone, currency, deskPhone: deskPhone ?? '' };
  if (isConfigured) {
    return values;
  }
  return { ...values, name: '', timeZone: isTimeZone(PHONE_TIME_ZONE) ? PHONE_TIME_ZONE : timeZone };
}

function BuildingSettingsForm({ building }) {
  const [updateBuilding] = useUpdateBuildingMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: buildingSchema,
    defaultValues: buildDefaultValues(building),
    onSave: (values) => updateBuilding(values).unwrap(),
    onSaved() {
      announceSuccess('Settings saved');
      closeScreen();
    },
  });
  const { name, timeZone } = useWatch({ control: form.control });
  const isZoneSuggested = !building.isConfigured && timeZone === PHONE_TIME_ZONE;

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save settings">
      <BuildingPreview name={name} timeZone={timeZone} />
      <TextField form={form} name="name" label="Building name" autoCapitalize="words" returnKeyType="done" />
      <TimeZoneField
        form={form}
        hint={isZoneSuggested ? 'Suggested from this phone.' : 'Everyone sees times in this zone.'}
      />
      <CurrencyField form={form} />
      <TextField
        form={form}
        name="deskPhone"
        label="Front desk phone"
        isOptional
        hint="Shown to everyone, also before they sign in."
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}

export function BuildingSettingsScreen() {
  const query = useCachedQuery(buildingApi.endpoints.getBuilding);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(building) => (
        // The key restarts the form when fetched settings replace an outdated cached copy.
        <BuildingSettingsForm key={JSON.stringify(building)} building={building} />
      )}
    </QueryScreen>
  );
}
