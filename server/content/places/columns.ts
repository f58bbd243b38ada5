import type { ColumnNames } from '../readers/table';

export const WEEKDAYS = [
  { field: 'monday', frenchName: 'lundi' },
  { field: 'tuesday', frenchName: 'mardi' },
  { field: 'wednesday', frenchName: 'mercredi' },
  { field: 'thursday', frenchName: 'jeudi' },
  { field: 'friday', frenchName: 'vendredi' },
  { field: 'saturday', frenchName: 'samedi' },
  { field: 'sunday', frenchName: 'dimanche' },
] as const;

type WeekdayField = (typeof WEEKDAYS)[number]['field'];

function splitNames(names: string): string[] {
  return names.split(',').map(name => name.trim());
}

const WEEKDAY_COLUMNS = Object.fromEntries(
  WEEKDAYS.map(({ field, frenchName: day }) => [
    field,
    [field, day, `h ${day}`, `horaires ${day}`],
  ]),
) as Record<WeekdayField, string[]>;

/** Header names match whatever their letter case, accents, spaces and punctuation. */
export const PLACE_COLUMNS = {
  id: splitNames('id, identifiant, identifier, id fs, code bib'),
  name: splitNames(`name, nom, nom de la structure, nom structure, nom de l'établissement,
    nom du lieu, lib fs, libellé, structure, établissement, organisme, organisation, organization`),
  address: splitNames('address, adresse, adresse postale, adresse 1, street address, street, rue'),
  addressExtra: splitNames(`addressExtra, complément d'adresse, complément adresse, complément,
    adresse 2, address 2`),
  postalCode: splitNames('postalCode, code postal, cp, postcode, zip code, zip'),
  town: splitNames(`town, commune, ville, city, lib com, nom commune, nom de la commune, localité,
    municipality`),
  inseeCode: splitNames(`inseeCode, code insee, code insee commune, insee com, insee, code commune,
    city code, codgeo`),
  phone: splitNames('phone, téléphone, tél, numéro de téléphone, phone number'),
  email: splitNames('email, courriel, mail, mél, adresse email, adresse mail, email address'),
  website: splitNames('website, site web, site internet, url, web'),
  hours: splitNames("hours, horaires, horaires d'ouverture, horaires accueil, opening hours"),
  ...WEEKDAY_COLUMNS,
  lat: splitNames('lat, latitude'),
  lng: splitNames('lng, longitude, lon, long'),
  coordinates: splitNames('coordinates, coordonnées gps, coordonnées géographiques, geo point 2d'),
  scope: splitNames('scope, portée'),
  sourceUrl: splitNames('sourceUrl, url source, lien source'),
} satisfies ColumnNames<string>;

export type PlaceField = keyof typeof PLACE_COLUMNS;
export type PlaceCells = Record<PlaceField, string>;
