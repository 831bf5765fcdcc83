import { describeError } from '@/services/api/describeError';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { RowsSkeleton } from './Skeleton';

interface SectionFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  rowCount?: number;
  leadingShape?: 'circle' | 'square';
}

/** The loading or error state of one section of a screen, while its `query` has no data. */
export function SectionFallback({ query, rowCount = 2, leadingShape }: SectionFallbackProps) {
  return (
    <Card>
      {query.error ? (
        <ListRow
          title="Couldn't load this"
          subtitle={describeError(query.error)}
          trailing={
            <IconButton
              icon="refresh-cw"
              label="Try again"
              iconSize={18}
              background="fill"
              onPress={query.refetch}
            />
          }
        />
      ) : (
        <RowsSkeleton rowCount={rowCount} leadingShape={leadingShape} />
      )}
    </Card>
  );
}
