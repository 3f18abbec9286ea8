import { resources } from '../../src/i18n/resources';
import { listMissingKeys } from './localeDifferences';
import { runCheck } from './runCheck';

void runCheck('Locale keys', () => [
  ...listMissingKeys(resources.ja, resources.en).map((key) => `English lacks ${key}`),
  ...listMissingKeys(resources.en, resources.ja).map((key) => `Japanese lacks ${key}`),
]);
