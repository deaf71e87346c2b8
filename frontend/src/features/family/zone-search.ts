import { sortBy } from '@duckrow/domain/lists';
import knownZones from '@vvo/tzdb/raw-time-zones.json';
import { looseForm } from './loose-text';

interface SearchableZone {
  zone: string;
  /** What people call the place, likeliest first. */
  names: string[];
}

export function cityOfZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function countryOfZone(zone: string): string | undefined {
  return knownZones.find(({ name }) => name === zone)?.countryName;
}

function listSearchableZones(): SearchableZone[] {
  return sortBy(knownZones, ({ name }) => cityOfZone(name)).map((known) => ({
    zone: known.name,
    names: [
      cityOfZone(known.name),
      known.countryName,
      ...known.mainCities,
      known.name,
      known.abbreviation,
      known.alternativeName,
      ...known.group.map(cityOfZone),
    ].map(looseForm),
  }));
}

// Made at the first search, so that it costs nothing when the app starts.
let searchableZones: SearchableZone[] | undefined;

/** The zones that typed text could mean: whole names first, then names that start with it, then the rest. */
export function searchZones(typed: string): string[] {
  searchableZones ??= listSearchableZones();
  const zones = searchableZones;
  const wanted = looseForm(typed);

  function zonesWith(matches: (name: string) => boolean): string[] {
    const found = zones.filter(({ names }) => names.some(matches));
    return sortBy(found, ({ names }) => names.findIndex(matches)).map(({ zone }) => zone);
  }

  return [
    ...new Set([
      ...zonesWith((name) => name !== '' && name === wanted),
      ...zonesWith((name) => name.startsWith(wanted)),
      ...zonesWith((name) => name.includes(wanted)),
    ]),
  ];
}
