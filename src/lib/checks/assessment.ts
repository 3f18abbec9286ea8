import {
  CHECK_DEFINITIONS,
  listRiskFlags,
  type CheckDomain,
} from '../../../server/src/domain/checks';
import type { CheckKind, CheckResult } from '../../../server/src/domain/records';

/** `overall` is the basic checklist's criterion across its first 20 items. */
export type AdviceTopic = CheckDomain | 'overall';

export interface DomainScore {
  domain: CheckDomain;
  riskCount: number;
  itemCount: number;
}

export interface Assessment {
  /** In the order of each domain's first question. */
  domainScores: DomainScore[];
  /** The most affected first. */
  flaggedTopics: AdviceTopic[];
  /** What the one thing to try is about; `null` when no answer is a risk. */
  focusTopic: AdviceTopic | null;
  recommendsConsultation: boolean;
}

/** The health ministry's criteria. Item numbers start at 1 and are inclusive. */
const OFFICIAL_CRITERIA = [
  { topic: 'mobility', firstItem: 6, lastItem: 10, minRiskCount: 3 },
  { topic: 'nutrition', firstItem: 11, lastItem: 12, minRiskCount: 2 },
  { topic: 'oral', firstItem: 13, lastItem: 15, minRiskCount: 2 },
  { topic: 'goingOut', firstItem: 16, lastItem: 16, minRiskCount: 1 },
  { topic: 'memory', firstItem: 18, lastItem: 20, minRiskCount: 1 },
  { topic: 'mood', firstItem: 21, lastItem: 25, minRiskCount: 2 },
  { topic: 'overall', firstItem: 1, lastItem: 20, minRiskCount: 10 },
] as const;

/** Published studies flag risk from these scores, below the `frail` band (see docs/checks.md). */
const CONSULTATION_SCORES = { lateElderly: 4, frailty: 5 };

function listDomainScores(kind: CheckKind, riskFlags: boolean[]): DomainScore[] {
  const domains = CHECK_DEFINITIONS[kind].items.map((item) => item.domain);
  return [...new Set(domains)].map((domain) => {
    const domainFlags = riskFlags.filter((_, index) => domains[index] === domain);
    return { domain, riskCount: domainFlags.filter(Boolean).length, itemCount: domainFlags.length };
  });
}

function listOfficialTopics(riskFlags: boolean[]): AdviceTopic[] {
  return OFFICIAL_CRITERIA.filter(
    ({ firstItem, lastItem, minRiskCount }) =>
      riskFlags.slice(firstItem - 1, lastItem).filter(Boolean).length >= minRiskCount,
  ).map((criterion) => criterion.topic);
}

/** For the checks without official criteria: the domains with half or more risk answers. */
function listHalfAffectedTopics(domainScores: DomainScore[]): AdviceTopic[] {
  return domainScores
    .filter(({ riskCount, itemCount }) => riskCount * 2 >= itemCount)
    .map(({ domain }) => domain);
}

export function assessCheck({ kind, answers, score, band }: CheckResult): Assessment {
  const riskFlags = listRiskFlags(kind, answers);
  const domainScores = listDomainScores(kind, riskFlags);
  const affectedTopics = domainScores
    .filter(({ riskCount }) => riskCount > 0)
    .sort((left, right) => right.riskCount - left.riskCount)
    .map(({ domain }) => domain);
  const hasOfficialCriteria = kind === 'basicChecklist';
  const matchedTopics = hasOfficialCriteria
    ? listOfficialTopics(riskFlags)
    : listHalfAffectedTopics(domainScores);
  const flaggedTopics = [...affectedTopics, 'overall' as const].filter((topic) =>
    matchedTopics.includes(topic),
  );
  const isAtRisk = hasOfficialCriteria
    ? flaggedTopics.length > 0
    : score >= CONSULTATION_SCORES[kind];
  return {
    domainScores,
    flaggedTopics,
    focusTopic: flaggedTopics[0] ?? affectedTopics[0] ?? null,
    recommendsConsultation: band === 'frail' || isAtRisk,
  };
}
