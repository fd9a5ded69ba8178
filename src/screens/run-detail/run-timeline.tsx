import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';

import { type Run, getEarlyAlertMs, getEndMs } from '../../domain/run';
import { formatStartZone } from '../../domain/run-format';
import { formatTimeAndDay } from '../../domain/time-format';
import type { LocalTime } from '../../domain/time-zone';
import { useMinuteTime, useTime } from '../../hooks/use-time';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

const END_ROWS = {
  running: { icon: Flag, label: 'Ends' },
  finished: { icon: Flag, label: 'Finished' },
  unloaded: { icon: Flag, label: 'Finished' },
  cancelled: { icon: CircleStop, label: 'Stopped' },
};

export function RunTimeline({ run }: { run: Run }): ReactNode {
  const time = useMinuteTime();
  const earlyAlertText = useTime((currentTime) => formatEarlyAlertTime(run, currentTime));
  return (
    <ListCard>
      <ListRow
        icon={Play}
        label="Started"
        value={formatTimeAndDay(Date.parse(run.startedAtUtc), time)}
        description={formatStartZone(run, time) ?? undefined}
      />
      {run.status === 'running' && (
        <ListRow icon={BellRing} label="Early alert" value={earlyAlertText} />
      )}
      <ListRow {...END_ROWS[run.status]} value={formatTimeAndDay(getEndMs(run), time)} />
      {run.status === 'unloaded' && (
        <ListRow
          icon={Shirt}
          label="Unloaded"
          value={
            run.unloadedAtUtc === null
              ? 'Not recorded'
              : formatTimeAndDay(Date.parse(run.unloadedAtUtc), time)
          }
        />
      )}
    </ListCard>
  );
}

/** A past time is not shown: after "Set time left", no alert may have fired at it. */
function formatEarlyAlertTime(run: Run, time: LocalTime): string {
  const earlyAlertMs = getEarlyAlertMs(run);
  if (earlyAlertMs === null) {
    return 'Off';
  }
  return earlyAlertMs <= time.nowMs ? 'Passed' : formatTimeAndDay(earlyAlertMs, time);
}
