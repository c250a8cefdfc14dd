import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { joinDetails } from './text';

export interface TimeZoneOption {
  value: string;
  label: string;
  description: string;
}

/** "America/New_York" is "New York". */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/**
 * Lists the time zones by city, with `currentTimeZone` first. A device may report an alias of a
 * listed zone (Asia/Calcutta), which then stands for that zone.
 */
export function listTimeZoneOptions(currentTimeZone: string): TimeZoneOption[] {
  const options = rawTimeZones.map((zone) => {
    const city = formatTimeZoneCity(zone.name);
    const otherCities = zone.mainCities.filter((name) => name && name !== city).slice(0, 3);
    return {
      value: zone.name,
      label: zone.countryName === city ? city : `${city}, ${zone.countryName}`,
      description: joinDetails(zone.alternativeName, otherCities.join(', ')),
      aliases: zone.group,
    };
  });
  const currentOption =
    options.find((option) => option.value === currentTimeZone) ??
    options.find((option) => option.aliases.includes(currentTimeZone));
  const { label = formatTimeZoneCity(currentTimeZone), description = '' } = currentOption ?? {};

  const otherOptions = options
    .filter((option) => option !== currentOption)
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  return [{ value: currentTimeZone, label, description }, ...otherOptions];
}
