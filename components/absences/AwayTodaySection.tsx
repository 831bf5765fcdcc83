import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Section, SectionFallback, Text } from '@/components/ui';
import { useTeamAbsencesToday } from '@/hooks/absences/useTeamAbsencesToday';
import { useCompanyClock } from '@/hooks/calendars/useCompanyClock';
import { listAbsentUsers, summarizeToday } from '@/services/absences/describeAbsences';
import type { Absence } from '@/services/absences/types';
import { rowPadding, spacing } from '@/theme';

import { ProfileAvatar } from './ProfileAvatar';

const AVATAR_SIZE = 32;
const MAX_AVATAR_COUNT = 3;

export function AwayTodaySection() {
  const navigation = useNavigation();
  const absencesQuery = useTeamAbsencesToday();

  return (
    <Section
      title="Away today"
      action={{ label: 'Calendar', onPress: () => navigation.navigate('TeamCalendar') }}
    >
      {absencesQuery.data ? (
        <SummaryCard absences={absencesQuery.data} />
      ) : (
        <SectionFallback query={absencesQuery} rowCount={1} />
      )}
    </Section>
  );
}

function SummaryCard({ absences }: { absences: Absence[] }) {
  const { today } = useCompanyClock();
  const users = listAbsentUsers(absences).slice(0, MAX_AVATAR_COUNT);

  return (
    <Card style={styles.card}>
      <View style={styles.avatars}>
        {users.map((user) => (
          <ProfileAvatar key={user.id} user={user} size={AVATAR_SIZE} />
        ))}
        {users.length === 0 && (
          <IconTile icon="users" tone="secondary" shape="circle" size={AVATAR_SIZE} />
        )}
      </View>
      <Text variant="footnote" color="secondary" style={styles.summary}>
        {users.length === 0 ? 'No one in your team is away' : summarizeToday(absences, today)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...rowPadding, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatars: { flexDirection: 'row', gap: spacing.xs },
  summary: { flex: 1 },
});
