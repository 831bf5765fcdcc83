import { StyleSheet, View } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { describeDelegation } from '@/services/approvals/describeRoute';
import type { EmployeeRequest } from '@/services/requests/types';
import { spacing } from '@/theme';

import { ContextLine } from './ContextLine';
import { MessageButton } from './MessageButton';
import { TeamOverlapLine } from './TeamOverlapLine';

interface ApprovalContextProps {
  request: EmployeeRequest;
  /** False leaves out the names, the DM button, and the line that says that no one is away. */
  isDetailed: boolean;
  isIndented: boolean;
}

/** The lower part of a pending approval's row. */
export function ApprovalContext({ request, isDetailed, isIndented }: ApprovalContextProps) {
  const { teamOverlap, requester } = request;
  const delegation = describeDelegation(request, useSession().userId);
  const showsOverlap = teamOverlap && (isDetailed || teamOverlap.absentCount > 0);

  if (!isDetailed && !showsOverlap && !delegation) return null;
  return (
    <View style={[styles.context, isIndented && styles.indented]}>
      <View style={styles.lines}>
        {delegation && <ContextLine icon="user-check" text={delegation} />}
        {showsOverlap && <TeamOverlapLine overlap={teamOverlap} showsNames={isDetailed} />}
      </View>
      {isDetailed && <MessageButton user={requester} />}
    </View>
  );
}

const styles = StyleSheet.create({
  context: { flexDirection: 'row', alignItems: 'center' },
  // Aligns with the text beside the row's avatar.
  indented: { marginLeft: 40 + spacing.md },
  lines: { flex: 1, gap: 2, paddingTop: spacing.xs },
});
