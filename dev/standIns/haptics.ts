import type { Haptics } from '../../src/platform/services';

type FeedbackKind = Parameters<Haptics['playFeedback']>[0];

export interface HapticsStandIn extends Haptics {
  listPlayed(): FeedbackKind[];
}

export function createHapticsStandIn(): HapticsStandIn {
  const playedKinds: FeedbackKind[] = [];
  return {
    playFeedback: (kind) => playedKinds.push(kind),
    listPlayed: () => [...playedKinds],
  };
}
