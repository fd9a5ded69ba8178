import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useIsPremium } from '../../hooks/use-premium';
import { useStoreRequests } from '../../hooks/use-store-requests';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function PremiumSection(): ReactNode {
  const isPremium = useIsPremium();
  const { isRestoring, restorePurchases } = useStoreRequests();
  return (
    <Section title="Plan">
      <ListCard>
        <ListRow
          icon={Sparkles}
          label="Premium"
          value={isPremium ? 'Active' : 'Not active'}
          isLink
          onPress={() => router.navigate('/premium')}
        />
        <ListRow
          icon={RotateCcw}
          label="Restore purchases"
          value={isRestoring ? 'Checking…' : undefined}
          onPress={restorePurchases}
        />
      </ListCard>
    </Section>
  );
}
