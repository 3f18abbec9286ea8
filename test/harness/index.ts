export { expect } from '@playwright/test';

export { createTimestamp } from '../../dev/demo/history';
export { createEmail } from './accounts';
export { NOW, TODAY } from './environment';
export { test } from './fixtures';
export type { Phone } from './phone';
export { defineScenarios, type ScenarioContext } from './scenarios';
