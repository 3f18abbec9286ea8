import { createMedication } from '../../../test/factories/records';
import { listFieldIssues } from '../../lib/forms/zodIssues';
import { createInitialValues, medicationSchema } from './medicationSchema';

const TODAY = '2026-03-10';
const VALUES = createInitialValues({ medication: createMedication({ startDate: TODAY }) }, TODAY);

it.each([
  ['name', 'required', { name: '\u3000' }],
  ['name', 'tooLong', { name: 'あ'.repeat(61) }],
  ['doseText', 'tooLong', { doseText: 'あ'.repeat(501) }],
  ['times', 'timesRequired', { times: [] }],
  ['times', 'duplicateTime', { times: ['08:00', '08:00'] }],
  ['weekdays', 'weekdaysRequired', { frequency: 'weekly' }],
  ['endDate', 'endBeforeStart', { endDate: '2026-03-09' }],
])('reports %s as %s', (field, code, changes) => {
  const { error } = medicationSchema.safeParse({ ...VALUES, ...changes });
  expect(listFieldIssues(error)).toMatchObject([{ field, code }]);
});

it('drops the hidden times and weekdays of an as-needed medication', () => {
  const fields = medicationSchema.parse({ ...VALUES, frequency: 'asNeeded', weekdays: [1] });
  expect(fields).toMatchObject({ asNeeded: true, times: [], weekdays: null });
});

it('restarts a medication that ended today from tomorrow', () => {
  const values = createInitialValues(
    { endedMedication: createMedication({ endDate: TODAY }) },
    TODAY,
  );
  expect(values).toMatchObject({ startDate: '2026-03-11', endDate: null });
});
