import type { ScreenReader } from '../../src/platform/services';

export interface ScreenReaderStandIn extends ScreenReader {
  getFocusMoveCount(): number;
}

export function createScreenReaderStandIn(): ScreenReaderStandIn {
  let focusMoveCount = 0;
  return {
    moveFocus(): void {
      focusMoveCount += 1;
    },
    getFocusMoveCount: () => focusMoveCount,
  };
}
