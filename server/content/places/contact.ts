import type { City, Contact } from '../../../domain/content';
import { foldKey, normalizeCityCode, stripNumberFormat } from '../values';
import { type PlaceCells, WEEKDAYS } from './columns';
import { assertNotRounded } from './rowError';

/** Restores the leading 0 or + that a spreadsheet drops, and spaces a French number in pairs. */
function formatPhone(phone: string): string {
  assertNotRounded('phone', phone);
  const digits = stripNumberFormat(phone).replace(/[\s.-]/g, '');
  const nationalNumber = /^(?:0|\+?33)?([1-9]\d{8})$/.exec(digits)?.[1];
  return nationalNumber ? `0${nationalNumber}`.replace(/\d\d(?=\d)/g, '$& ') : phone;
}

function formatAddress(cells: PlaceCells, city: City): string {
  const onlyPostalCode = city.postalCodes.length === 1 ? city.postalCodes[0] : '';
  const postalCode = normalizeCityCode(cells.postalCode) || onlyPostalCode;
  // A village keeps its own name in addresses after a merger.
  const town = cells.town && foldKey(cells.town) !== foldKey(city.name) ? cells.town : city.name;
  const locality = `${postalCode} ${town}`.trim();
  const endsWithLocality = foldKey(cells.address).endsWith(foldKey(locality)) && postalCode !== '';
  return [cells.addressExtra, cells.address, endsWithLocality ? '' : locality]
    .filter(Boolean)
    .join(', ');
}

/** Joins the weekday columns, with one range for consecutive days that have the same hours. */
function formatWeeklyHours(cells: PlaceCells): string {
  const ranges: { days: string[]; hours: string }[] = [];
  for (const { field, frenchName } of WEEKDAYS) {
    const lastRange = ranges.at(-1);
    if (lastRange?.hours === cells[field]) lastRange.days.push(frenchName);
    else ranges.push({ days: [frenchName], hours: cells[field] });
  }
  return ranges
    .filter(({ hours }) => hours !== '')
    .map(({ days, hours }) => {
      const label = days.length > 2 ? `du ${days[0]} au ${days.at(-1)}` : days.join(' et ');
      return `${label} : ${hours}`;
    })
    .join(' ; ');
}

export function buildContact(cells: PlaceCells, city: City): Contact {
  const contact: Contact = {
    address: formatAddress(cells, city),
    phone: formatPhone(cells.phone),
    email: cells.email,
    website: cells.website,
    hours: cells.hours || formatWeeklyHours(cells),
  };
  return Object.fromEntries(Object.entries(contact).filter(([, value]) => value !== ''));
}
