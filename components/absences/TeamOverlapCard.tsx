import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui';
import type { TeamOverlap } from '@/services/absences/types';
import { rowPadding, spacing } from '@/theme';

import { AbsenceList } from './AbsenceList';
import { TeamOverlapLine } from './TeamOverlapLine';

export function TeamOverlapCard({ overlap }: { overlap: TeamOverlap }) {
  return (
    <Card style={styles.card}>
      <TeamOverlapLine overlap={overlap} />
      <AbsenceList absences={overlap.absences} absentCount={overlap.absentCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...rowPadding, gap: spacing.sm },
});
