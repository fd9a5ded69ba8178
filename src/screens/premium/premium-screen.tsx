import { Stack, router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MachineDoor } from '../../components/machine-door';
import { GENERIC_WASHER } from '../../components/machine-illustration';
import { FREE_PRESET_LIMIT } from '../../domain/premium';
import { useIsPremium } from '../../hooks/use-premium';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { PurchaseOptions } from './purchase-options';

const HEADER_OPTIONS = {
  headerBackVisible: false,
  headerLeft: () => <IconButton label="Close" icon={X} color="text" onPress={router.back} />,
};

export function PremiumScreen(): ReactNode {
  const isPremium = useIsPremium();
  return (
    <StackScreen>
      <Stack.Screen options={HEADER_OPTIONS} />
      <View style={styles.hero}>
        <MachineDoor
          machine={GENERIC_WASHER}
          runStatus={isPremium ? 'finished' : 'running'}
          size={112}
        />
        <Text role="heading" variant="sheetTitle" isCentered>
          {isPremium ? 'You have Premium' : 'Every cycle, one tap away'}
        </Text>
      </View>
      <ListCard>
        <ListRow
          icon={InfinityIcon}
          label="Unlimited cycles"
          description={`Save every cycle of every machine. The free plan holds ${FREE_PRESET_LIMIT}.`}
        />
        <ListRow
          icon={ChartColumn}
          label="Statistics"
          description="Washes per week, running hours, and how long your laundry waits."
        />
      </ListCard>
      {isPremium ? <Button label="Done" onPress={router.back} /> : <PurchaseOptions />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
});
