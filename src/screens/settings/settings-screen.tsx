import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ThemePreference } from '../../domain/settings';
import { SOUNDS } from '../../domain/sound';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { TabScreen, screenStyles } from '../../ui/screen';
import { Section } from '../../ui/section';
import { type Segment, SegmentedControl } from '../../ui/segmented-control';
import { AboutSection } from './about-section';
import { AlertsSection } from './alerts-section';
import { PremiumSection } from './premium-section';
import { usePreferences } from './use-preferences';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { preferences, savePreferences } = usePreferences();
  const { theme, defaultSoundId, defaultEarlyAlertMin } = preferences;
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            segments={THEME_SEGMENTS}
            value={theme}
            onChange={(value) => savePreferences({ theme: value })}
          />
        </Section>
        <AlertsSection />
        <Section title="New cycles">
          <ListCard>
            <ListRow
              icon={Music}
              label="Default sound"
              value={SOUNDS[defaultSoundId].label}
              isLink
              onPress={() => router.navigate('/default-sound')}
            />
            <ListRow
              icon={BellRing}
              label="Default early alert"
              value={defaultEarlyAlertMin === 0 ? 'Off' : `${defaultEarlyAlertMin} min`}
              isLink
              onPress={() => router.navigate('/default-early-alert')}
            />
          </ListCard>
        </Section>
        <PremiumSection />
        <AboutSection />
      </ScrollView>
    </TabScreen>
  );
}
