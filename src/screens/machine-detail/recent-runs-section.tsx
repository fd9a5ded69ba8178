import type { ReactNode } from 'react';

import { RunRow } from '../../components/run-row';
import type { Database } from '../../db/database';
import { type HistoryEntry, getHistoryPage } from '../../db/history-queries';
import { formatDay } from '../../domain/time-format';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useMinuteTime } from '../../hooks/use-time';
import { ListCard, NoteCard } from '../../ui/card';
import { Section } from '../../ui/section';

const RECENT_RUN_COUNT = 5;

function getRecentEntries(database: Database, machineId: string): HistoryEntry[] {
  return getHistoryPage(database, { machineId, rowLimit: RECENT_RUN_COUNT });
}

export function RecentRunsSection({ machineId }: { machineId: string }): ReactNode {
  const entries = useDatabaseQuery(getRecentEntries, machineId);
  const time = useMinuteTime();
  return (
    <Section title="Recent loads">
      {entries.length === 0 ? (
        <NoteCard text="The last five loads will appear here." />
      ) : (
        <ListCard>
          {entries.map(({ run }) => (
            <RunRow
              key={run.id}
              run={run}
              title={formatDay(Date.parse(run.startedAtUtc), time)}
              timeSettings={time}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
