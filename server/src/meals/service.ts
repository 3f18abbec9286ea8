import { groupBy, listUnique } from '../collections.ts';
import { getLocalDate } from '../domain/dates.ts';
import { calculateMealAwards } from '../domain/points.ts';
import type { LocalDate, Meal, PointReason } from '../domain/records.ts';
import { replaceAwards } from '../points/repository.ts';
import { loadProfileLookup } from '../profiles/lookup.ts';
import { listChangedRecords, type ResourceDefinition } from '../records/resourceDefinition.ts';
import { deleteMealRow, FIND_MEAL_VERSIONS, listMealTimes, upsertMealRows } from './repository.ts';
import type { MealInput } from './schema.ts';

const REASONS: PointReason[] = ['mealLogged'];

function getDate({ eatenAt }: Pick<Meal, 'eatenAt'>): LocalDate {
  return getLocalDate(eatenAt);
}

export const mealResource: ResourceDefinition<MealInput, Meal> = {
  name: 'meals',
  immutableFields: ['profileId'],
  isDeletionFinal: false,
  getProfileId: (meal) => meal.profileId,
  getDate,
  findVersionsSql: FIND_MEAL_VERSIONS,
  upsertRows: upsertMealRows,
  deleteRecord: deleteMealRow,

  async loadWriteRules({ transaction, accountId, inputs }) {
    const profiles = await loadProfileLookup(transaction, accountId, inputs);
    return {
      createRecord(input, version) {
        profiles.assertExists(input.profileId);
        return { ...input, ...version };
      },
      async updatePoints(profileId, changes) {
        const dates = listUnique(listChangedRecords(changes).map(getDate));
        const meals = await listMealTimes(transaction, accountId, profileId, dates);
        const awards = [...groupBy(meals, getDate)].flatMap(([date, dayMeals]) =>
          calculateMealAwards(date, dayMeals),
        );
        replaceAwards(transaction, accountId, { profileId, dates, reasons: REASONS }, awards);
      },
    };
  },
};
