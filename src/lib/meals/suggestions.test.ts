import { suggestDescriptions } from './suggestions';

const RECENT_MEALS = [
  { mealType: 'dinner', description: 'Curry' },
  { mealType: 'breakfast', description: 'Toast' },
  { mealType: 'breakfast', description: 'Toast' },
  { mealType: 'breakfast', description: 'Rice and natto' },
] as const;

describe('suggestDescriptions', () => {
  it('lists each description once, those of the same type first', () => {
    expect(suggestDescriptions(RECENT_MEALS, 'breakfast', '')).toEqual([
      'Toast',
      'Rice and natto',
      'Curry',
    ]);
  });

  it('offers only descriptions that contain the typed text', () => {
    expect(suggestDescriptions(RECENT_MEALS, 'breakfast', 'rice')).toEqual(['Rice and natto']);
  });

  it('keeps the alternatives after one was chosen', () => {
    expect(suggestDescriptions(RECENT_MEALS, 'breakfast', 'Toast')).toHaveLength(3);
  });
});
