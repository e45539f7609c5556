// The server lists these options because Hermes lacks Intl.supportedValuesOf and Intl.DisplayNames.
import { getTimeZoneCity } from '@fanlight/contracts/building';

// ICU lists these zones under the former names of their cities.
const CURRENT_IDS_BY_LEGACY_ID = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

const CURRENCY_CODES = Intl.supportedValuesOf('currency');
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

// Built on first use, because it constructs a formatter for each of about 400 zones.
let timeZoneOptions;

function buildTimeZoneOption(icuId) {
  const id = CURRENT_IDS_BY_LEGACY_ID[icuId] ?? icuId;
  const parts = new Intl.DateTimeFormat('en', { timeZone: id, timeZoneName: 'longGeneric' }).formatToParts();
  return { id, name: getTimeZoneCity(id), detail: parts.find((part) => part.type === 'timeZoneName').value };
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

function searchOptions(options, search) {
  const searchText = normalizeSearchText(search);
  const items = options
    .filter(({ id, name, detail }) => normalizeSearchText(`${id} ${name} ${detail}`).includes(searchText))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return { items, nextCursor: null };
}

export function listTimeZones({ search }) {
  timeZoneOptions ??= Intl.supportedValuesOf('timeZone').map(buildTimeZoneOption);
  return searchOptions(timeZoneOptions, search);
}

export function listCurrencies({ search }) {
  const options = CURRENCY_CODES.map((code) => ({ id: code, name: currencyNames.of(code), detail: code }));
  return searchOptions(options, search);
}

export function isKnownCurrency(code) {
  return CURRENCY_CODES.includes(code);
}
