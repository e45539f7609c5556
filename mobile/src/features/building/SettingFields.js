import { getTimeZoneCity } from '@fanlight/contracts/building';
import { useCallback } from 'react';
import { SearchPickerField } from '../../components/forms/SearchPickerField';
import { ItemRow } from '../../components/ItemRow';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { useCachedList } from '../../hooks/useCachedQuery';
import { buildingApi } from './buildingApi';

function SettingOptionList({ endpoint, icon, formatValue, search, onSelect }) {
  const list = useCachedList(endpoint, { search });
  const renderOption = useCallback(
    ({ id, name, detail }) => (
      <ItemRow
        icon={icon}
        title={name}
        subtitle={detail}
        onPress={() => onSelect({ value: id, text: formatValue(id) })}
      />
    ),
    [icon, formatValue, onSelect],
  );
  return <PagedList list={list} renderItem={renderOption} empty={describeEmptySearch(search)} />;
}

function TimeZoneList(listProps) {
  const endpoint = buildingApi.endpoints.listTimeZones;
  return <SettingOptionList endpoint={endpoint} icon="earth" formatValue={getTimeZoneCity} {...listProps} />;
}

function CurrencyList(listProps) {
  const endpoint = buildingApi.endpoints.listCurrencies;
  return <SettingOptionList endpoint={endpoint} icon="cash-multiple" formatValue={String} {...listProps} />;
}

export function TimeZoneField({ form, hint }) {
  return (
    <SearchPickerField
      form={form}
      name="timeZone"
      label="Time zone"
      icon="earth"
      hint={hint}
      placeholder="Choose a time zone"
      searchPlaceholder="City or time zone"
      initialText={getTimeZoneCity(form.getValues('timeZone'))}
      OptionList={TimeZoneList}
    />
  );
}

export function CurrencyField({ form }) {
  return (
    <SearchPickerField
      form={form}
      name="currency"
      label="Currency"
      icon="cash-multiple"
      hint="For fees and prices. Changing it does not convert them."
      placeholder="Choose a currency"
      searchPlaceholder="Name or code"
      initialText={form.getValues('currency')}
      OptionList={CurrencyList}
    />
  );
}
