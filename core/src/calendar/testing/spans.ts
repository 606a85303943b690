import { windowOfSlot } from '../../schedule/timing';

export const NEW_YORK = 'America/New_York';
export const SANTIAGO = 'America/Santiago';

export function spanAt(start: string, durationMin: number, timeZone = NEW_YORK) {
  const { from, to } = windowOfSlot({ start, durationMin, timeZone });
  return { start: from, end: to };
}
