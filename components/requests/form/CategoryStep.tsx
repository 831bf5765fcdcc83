import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, Icon, Text, Touchable } from '@/components/ui';
import { CATEGORY_LABELS, summarizeLabels } from '@/services/requests/describeRequest';
import type { RequestCategory, RequestType } from '@/services/requests/types';
import { spacing } from '@/theme';

import { RequestTypeTile } from '../RequestTypeTile';
import { FIRST_QUESTION, StepContent } from './StepContent';

const CATEGORY_TILES = [
  { category: 'leave', icon: 'sun' },
  { category: 'duty', icon: 'briefcase' },
] as const;

interface CategoryStepProps {
  types: RequestType[];
  onSelect: (category: RequestCategory) => void;
}

export function CategoryStep({ types, onSelect }: CategoryStepProps) {
  if (types.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title="Nothing to request yet"
        message="Ask HR to set up your company's leave and duty types."
      />
    );
  }
  return (
    <StepContent question={FIRST_QUESTION}>
      {CATEGORY_TILES.map((tile) => {
        const { category } = tile;
        const labels = types.filter((type) => type.category === category).map(({ label }) => label);
        if (labels.length === 0) return null;
        return (
          <Card key={category}>
            <Touchable onPress={() => onSelect(category)} style={styles.option}>
              <RequestTypeTile type={tile} size={56} />
              <View style={styles.text}>
                <Text variant="title">{CATEGORY_LABELS[category]}</Text>
                <Text variant="preview" color="secondary" numberOfLines={4}>
                  {summarizeLabels(labels)}
                </Text>
              </View>
              <Icon name="chevron-right" color="secondary" />
            </Touchable>
          </Card>
        );
      })}
    </StepContent>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 20,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
});
