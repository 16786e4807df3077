// The server embeds the same file.
import countriesByCode from '../../server/internal/countries/countries.json';

/** An official source of forecasts or bulletins. */
export interface CountryService {
  name: string;
  url: string;
}

export interface Country {
  /** The form used inside a sentence, such as "the United Kingdom". */
  name: string;
  forecast?: CountryService;
  avalancheBulletin?: CountryService;
  /** The first is the one to try first: 112 wherever it works, because it also does across a border. */
  rescueNumbers: { number: string; note?: string }[];
}

const COUNTRIES: Partial<Record<string, Country>> = countriesByCode;

/** Returns the country with the upper-case ISO 3166-1 alpha-2 `code`, if it is listed. */
export function findCountry(code: string | null | undefined): Country | undefined {
  return code ? COUNTRIES[code] : undefined;
}

/** Returns the listed countries in the order of their names. */
export function listCountries(): Country[] {
  const getSortKey = ({ name }: Country): string => name.replace(/^the /, '');
  return Object.values<Country>(countriesByCode).sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}
