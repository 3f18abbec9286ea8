import type { ReactElement } from 'react';

import type { Profile } from '../../../server/src/domain/records';
import { useMedications } from '../../hooks/records/useMedications';
import { useVitalDays } from '../../hooks/records/useVitalDays';
import { useToday } from '../../hooks/useToday';
import { getPeriodRange } from '../../lib/periods';
import { StepsEmptyCard } from '../health/StepsEmptyCard';

interface StepsPromptProps {
  profile: Profile;
  position: 'top' | 'bottom';
}

/**
 * Shown after a week without steps, at one of its two positions on Home. For a profile with
 * medication that is the bottom, as the prompt would push today's doses off the first screen.
 */
export function StepsPrompt({ profile, position }: StepsPromptProps): ReactElement | null {
  const stepDays = useVitalDays(profile.id, 'steps', getPeriodRange('week', useToday())).data;
  const medications = useMedications(profile.id).data;
  if (stepDays?.length !== 0 || !medications) return null;
  const visiblePosition = medications.length === 0 ? 'top' : 'bottom';
  return position === visiblePosition ? <StepsEmptyCard profile={profile} /> : null;
}
