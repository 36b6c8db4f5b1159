// Hermes remembers the zone's offset for 32 spans of time, and notices a new zone only when it is asked about a moment
// outside them. React Native never tells it to forget. So old dates are read until they have pushed every span out.

const OLD_DATES = 40;
/** Hermes joins moments within 19 days into one span. */
const OLD_DATES_APART_MS = 60 * 86_400_000;
const HALF_YEAR_MS = 183 * 86_400_000;

const listeners = new Set<() => void>();
let knownOffsets: string | undefined;

const offsetAt = (at: number): number => new Date(at).getTimezoneOffset();

/** Makes `Date` follow the phone's present time zone. */
export function refreshZone(): void {
  for (let date = 1; date <= OLD_DATES; date += 1) offsetAt(date * OLD_DATES_APART_MS);
  // The reading that notices the new zone still answers in the old one.
  offsetAt(Date.now());

  // Two zones may agree today and differ in the other season.
  const offsets = [Date.now(), Date.now() + HALF_YEAR_MS].map(offsetAt).join();
  const changed = knownOffsets !== undefined && offsets !== knownOffsets;
  knownOffsets = offsets;
  if (changed) listeners.forEach((listener) => listener());
}

/** Calls `listener` each time `refreshZone` finds a new zone, until the returned function is called. */
export function onZoneChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
