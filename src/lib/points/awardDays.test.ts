import { groupAwardsByDay } from './awardDays';

const createAward = (date, reason) => ({ date, reason, points: 10, sourceRef: null });

it('keeps the order of the days and sorts each day as the rules table', () => {
  const awards = [
    createAward('2026-06-15', 'mealLogged'),
    createAward('2026-06-15', 'steps5000'),
    createAward('2026-06-14', 'bpMeasured'),
  ];
  expect(groupAwardsByDay(awards)).toMatchObject([
    { date: '2026-06-15', awards: [{ reason: 'steps5000' }, { reason: 'mealLogged' }] },
    { date: '2026-06-14', awards: [{ reason: 'bpMeasured' }] },
  ]);
});
