import type { RawTimeZone } from '@vvo/tzdb';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import type { SelectOption } from '../components/common/types';
import { joinDetails } from './joinDetails';

// Hermes has no Intl API that lists or names time zones, so only the library's data is imported.

/** Also finds a zone by an alias, such as Asia/Calcutta. */
export function findTimeZone(timeZone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(zone => zone.name === timeZone) ??
    rawTimeZones.find(zone => zone.group.includes(timeZone))
  );
}

/** Returns the everyday name: "Pacific Time" for America/Los_Angeles. */
export function getTimeZoneName(timeZone: string): string {
  return findTimeZone(timeZone)?.alternativeName ?? timeZone;
}

/** Sorted from west to east. */
export function listTimeZoneOptions(): SelectOption<string>[] {
  return rawTimeZones.map(({ name, alternativeName, countryName, mainCities }) => {
    const location = name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
    return {
      value: name,
      label: `${alternativeName} (${location})`,
      description: joinDetails([countryName, mainCities.join(', ')]),
    };
  });
}
