import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

interface NoPresetsCardProps {
  machineId: string;
  /** Whether the cycles of other machines follow, which then are the main action. */
  hasAlternatives: boolean;
}

export function NoPresetsCard({ machineId, hasAlternatives }: NoPresetsCardProps): ReactNode {
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          Add a cycle first
        </Text>
        <Text variant="secondary" color="textSecondary">
          {hasAlternatives
            ? 'Or start one from another machine, below.'
            : 'Save it once, then start it with one tap.'}
        </Text>
      </View>
      <Button
        label="Add cycle"
        variant={hasAlternatives ? 'tonal' : 'filled'}
        icon={Plus}
        // A screen pushed over a sheet would open as a second modal on iOS.
        onPress={() => router.replace(`/machines/${machineId}/new-cycle`)}
      />
    </Card>
  );
}
