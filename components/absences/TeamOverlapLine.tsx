import {
  describeTeamOverlap,
  joinFirstNames,
  listAbsentUsers,
} from '@/services/absences/describeAbsences';
import type { TeamOverlap } from '@/services/absences/types';

import { ContextLine } from './ContextLine';

const WARNING_ABSENT_RATIO = 0.25;

interface TeamOverlapLineProps {
  overlap: TeamOverlap;
  showsNames?: boolean;
}

export function TeamOverlapLine({ overlap, showsNames = false }: TeamOverlapLineProps) {
  const { absences, absentCount, teammateCount } = overlap;
  const isWarning = absentCount > teammateCount * WARNING_ABSENT_RATIO;

  return (
    <ContextLine
      icon={isWarning ? 'alert-triangle' : 'users'}
      text={describeTeamOverlap(overlap)}
      details={showsNames ? joinFirstNames(listAbsentUsers(absences), absentCount) : undefined}
      isWarning={isWarning}
    />
  );
}
