import { foldText, timeZoneSchema } from '@deckroam/domain';
import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';

export interface TimeZoneOption {
  /** An IANA name. */
  id: string;
  title: string;
  description: string;
  searchText: string;
}

const UTC_OPTION: TimeZoneOption = {
  id: 'UTC',
  title: 'UTC',
  description: 'Coordinated Universal Time',
  searchText: 'utc gmt coordinated universal time',
};

function formatOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

export function formatTimeZone(id: string): string {
  return id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function createOption(id: string, zone: RawTimeZone): TimeZoneOption {
  const offset = formatOffset(zone.rawOffsetInMinutes);
  const description = `${zone.countryName} · ${zone.alternativeName} · ${offset}`;
  const terms = [description, zone.abbreviation, ...zone.group, ...zone.mainCities];
  return {
    id,
    title: formatTimeZone(id),
    description,
    searchText: foldText(terms.join(' ').replaceAll('_', ' ').replace('−', '-')),
  };
}

function findZone(id: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({ name }) => name === id) ??
    rawTimeZones.find(({ group }) => group.includes(id))
  );
}

/** Also describes an alias, such as `Asia/Calcutta`, which phones still report. */
export function getTimeZoneOption(id: string): TimeZoneOption {
  const zone = findZone(id);
  if (zone) return createOption(id, zone);
  return id === UTC_OPTION.id
    ? UTC_OPTION
    : { id, title: formatTimeZone(id), description: id, searchText: foldText(id) };
}

/** Lists `pinnedIds`, then the other zones by name. Offsets are those of standard time. */
export function listTimeZones(pinnedIds: string[]): TimeZoneOption[] {
  const others = [UTC_OPTION, ...rawTimeZones.map((zone) => createOption(zone.name, zone))]
    .filter(({ id }) => !pinnedIds.includes(id))
    .sort((first, second) => (first.title < second.title ? -1 : 1));
  return [...[...new Set(pinnedIds)].map(getTimeZoneOption), ...others];
}

/**
 * Returns `id`, or an equivalent zone if this phone's `Intl` rejects it. Hermes uses the system's
 * time zone data, which on an older phone has `Europe/Kiev` but not `Europe/Kyiv`. Returns
 * undefined for a zone that is newer than that data.
 */
export function findSupportedTimeZone(id: string): string | undefined {
  const candidateIds = [id, ...(findZone(id)?.group ?? [])];
  return candidateIds.find((candidateId) => timeZoneSchema.safeParse(candidateId).success);
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
