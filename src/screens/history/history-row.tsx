import { type ReactNode, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RunRow } from '../../components/run-row';
import type { HistoryEntry } from '../../db/history-queries';
import { formatDay } from '../../domain/time-format';
import type { LocalTime } from '../../domain/time-zone';
import { useRunActions } from '../../hooks/use-run-actions';
import { Divider } from '../../ui/card';
import { SectionTitle } from '../../ui/section';
import { SwipeToDelete } from '../../ui/swipe-to-delete';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';

interface HistoryRowProps {
  entry: HistoryEntry;
  time: LocalTime;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One run. The rows of a day together look like one card under the day's title. */
export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactNode {
  const { entry, time, isFirstOfDay, isLastOfDay } = props;
  const { run, machineColor } = entry;
  const { colors } = useTheme();
  const { deleteRun } = useRunActions();
  const deleteRecord = run.status === 'running' ? undefined : () => deleteRun(run.id);
  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.dayTitle}>
          <SectionTitle title={formatDay(Date.parse(run.startedAtUtc), time)} />
        </View>
      )}
      <View
        style={[
          styles.row,
          isFirstOfDay && styles.firstRow,
          isLastOfDay && styles.lastRow,
          { backgroundColor: colors.surface },
        ]}
      >
        {!isFirstOfDay && <Divider />}
        <SwipeToDelete onDelete={deleteRecord}>
          <RunRow
            run={run}
            title={run.machineNameSnapshot}
            dotColor={machineColor}
            timeSettings={time}
            onDelete={deleteRecord}
          />
        </SwipeToDelete>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dayTitle: { paddingVertical: SPACING.sm },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
