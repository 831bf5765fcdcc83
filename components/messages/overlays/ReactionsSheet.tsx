import { StyleSheet } from 'react-native';

import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { formatReactorNames } from '@/services/messages/messageTexts';
import type { Reaction } from '@/services/messages/types';
import { formatCount } from '@/utils/text';

interface ReactionsSheetProps {
  reactions: Reaction[];
  onClose: () => void;
}

export function ReactionsSheet({ reactions, onClose }: ReactionsSheetProps) {
  const { userId } = useSession();
  return (
    <Sheet title="Reactions" onClose={onClose}>
      <RowGroup>
        {reactions.map((reaction) => (
          <ListRow
            key={reaction.emoji}
            leading={<Text style={styles.emoji}>{reaction.emoji}</Text>}
            title={formatCount(reaction.users.length, 'person', 'people')}
            subtitle={formatReactorNames(reaction, userId)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 28, lineHeight: 36 },
});
