import type { ReactNode } from 'react';

import { formatClockTime } from '../../src/domain/time-format';
import { useStore } from '../../src/hooks/use-store';
import type { FakeServices } from '../fakes/fake-services';

/** Lists what the app has asked iOS to show. Only an iPhone can draw the real layout. */
export function LiveActivityList({ services }: { services: FakeServices }): ReactNode {
  const { activities } = useStore(services.liveActivities.state);
  const timeSettings = useStore(services.clock.state);
  return (
    <fieldset>
      <details>
        <summary>Live Activities ({activities.length})</summary>
        {activities.map(({ id, content }) => (
          <div key={id}>
            <a href={`/runs/${content.runId}`}>
              {content.machineName}: {content.cycleName},{' '}
              {content.isFinished ? 'Done' : `ends ${formatClockTime(content.endMs, timeSettings)}`}
            </a>
          </div>
        ))}
      </details>
    </fieldset>
  );
}
