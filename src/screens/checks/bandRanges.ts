import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import type { CheckBand, CheckKind } from '../../../server/src/domain/records';

/** The inclusive scores of each band, lowest first. */
export function listBandRanges(kind: CheckKind): { band: CheckBand; min: number; max: number }[] {
  const { items, prefrailFrom, frailFrom } = CHECK_DEFINITIONS[kind];
  return [
    { band: 'robust', min: 0, max: prefrailFrom - 1 },
    { band: 'prefrail', min: prefrailFrom, max: frailFrom - 1 },
    { band: 'frail', min: frailFrom, max: items.length },
  ];
}
