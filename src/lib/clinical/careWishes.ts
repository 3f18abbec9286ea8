import type { TFunction } from 'i18next';

import type { CareWish } from '../../../server/src/domain/clinical';
import type { Formatter } from '../../i18n/formatter';
import { listRevisions, type Revisions } from './grouping';

/** `wishes` are newest first. */
export function listWishTopics(wishes: readonly CareWish[]): Revisions<CareWish>[] {
  return listRevisions(
    wishes,
    (wish) => wish.topic,
    (wish) => wish.recordedOn,
  );
}

/**
 * Everyone named on the newest date that names a deputy, with that date if a later record names
 * nobody. `wishes` are newest first.
 */
export function describeDeputy(
  wishes: readonly CareWish[],
  t: TFunction<'clinical'>,
  { formatDate }: Formatter,
): string {
  const namingWishes = wishes.filter((wish) => wish.deputyRelation !== null);
  const date = namingWishes[0]?.recordedOn;
  if (date === undefined) return t('wishes.noDeputy');
  const relations = namingWishes
    .filter((wish) => wish.recordedOn === date)
    .map((wish) => wish.deputyRelation);
  const relation = [...new Set(relations)].join(' / ');
  if (date === wishes[0]?.recordedOn) return relation;
  return t('wishes.deputyWithDate', { relation, date: formatDate(date, 'full') });
}
