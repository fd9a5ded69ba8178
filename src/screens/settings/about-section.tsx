import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useApp } from '../../hooks/use-app';
import { useTime } from '../../hooks/use-time';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const PRIVACY_STATEMENT =
  'There is no account, and the app collects and sends nothing. Your data is kept on this phone. An iPhone’s own backup includes it, and a transfer to a new phone may too.';

export function AboutSection(): ReactNode {
  const { appVersion } = useApp();
  const timeZone = useTime((time) => time.timeZone);
  return (
    <Section title="About">
      <ListCard>
        <ListRow
          icon={Globe}
          label="Time zone"
          value={timeZone.replaceAll('_', ' ')}
          description="Follows your phone"
        />
        <ListRow icon={ShieldCheck} label="Privacy" description={PRIVACY_STATEMENT} />
        <ListRow icon={Info} label="Version" value={appVersion} />
      </ListCard>
    </Section>
  );
}
