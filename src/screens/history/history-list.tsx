import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { HistoryEntry } from '../../db/history-queries';
import { getWallClock } from '../../domain/time-zone';
import { useMinuteTime } from '../../hooks/use-time';
import { screenStyles } from '../../ui/screen';
import { HistoryRow } from './history-row';
import { useHistoryEntries } from './use-history-entries';

interface HistoryListProps {
  machineId: string | null;
  emptyState: ReactElement;
}

export function HistoryList({ machineId, emptyState }: HistoryListProps): ReactNode {
  const { entries, loadNextPage } = useHistoryEntries(machineId);
  const time = useMinuteTime();

  // Each row compares itself with its neighbours, so only the rendered rows pay for grouping.
  function getStartDay(entry: HistoryEntry | undefined): string | undefined {
    const startMs = entry && Date.parse(entry.run.startedAtUtc);
    return startMs === undefined
      ? undefined
      : getWallClock(startMs, time.timeZone).format('YYYY-MM-DD');
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ run }) => run.id}
      renderItem={({ item, index }) => {
        const startDay = getStartDay(item);
        return (
          <HistoryRow
            entry={item}
            time={time}
            isFirstOfDay={startDay !== getStartDay(entries[index - 1])}
            isLastOfDay={startDay !== getStartDay(entries[index + 1])}
          />
        );
      }}
      onEndReached={loadNextPage}
      windowSize={7}
      ListEmptyComponent={emptyState}
      aria-label="Past loads"
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
});
