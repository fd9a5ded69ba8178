import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface NoPresetsCardProps {
  machineId: string;
  /** Whether the cycles of other machines follow, which then are the main action. */
  hasAlternatives: boolean;
}

export function NoPresetsCard({ machineId, hasAlternatives }: NoPresetsCardProps): ReactNode {
  // A screen pushed over a sheet would open as a second modal on iOS.
  function openAddCycle(): void {
    router.replace(`/machines/${machineId}/new-cycle`);
  }

  if (hasAlternatives) {
    return (
      <ListCard>
        <ListRow
          icon={Plus}
          label="Add a cycle first"
          description="Or start one of these"
          isLink
          onPress={openAddCycle}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          Add a cycle first
        </Text>
        <Text variant="secondary" color="textSecondary">
          Save it once, then start it with one tap.
        </Text>
      </View>
      <Button label="Add cycle" icon={Plus} onPress={openAddCycle} />
    </Card>
  );
}
