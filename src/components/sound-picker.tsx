import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { SOUNDS, SOUND_IDS, type SoundId } from '../domain/sound';
import { useApp } from '../hooks/use-app';
import { useErrorGuard } from '../hooks/use-error-guard';
import { ListCard } from '../ui/card';
import { RadioRow } from '../ui/radio-row';
import { Footnote } from '../ui/section';

interface SoundPickerProps {
  value: SoundId;
  onChange(soundId: SoundId): void;
}

export function SoundPicker({ value, onChange }: SoundPickerProps): ReactNode {
  const { sounds } = useApp();
  const guardErrors = useErrorGuard();
  useEffect(() => () => sounds.stopSound(), [sounds]);

  function selectSound(soundId: SoundId): void {
    onChange(soundId);
    void guardErrors(() => sounds.playSound(soundId), 'Couldn’t play this sound.');
  }

  return (
    <>
      <View role="radiogroup" aria-label="Sound">
        <ListCard>
          {SOUND_IDS.map((soundId) => (
            <RadioRow
              key={soundId}
              label={SOUNDS[soundId].label}
              isSelected={soundId === value}
              onPress={() => selectSound(soundId)}
            />
          ))}
        </ListCard>
      </View>
      {value === 'system' && (
        <Footnote text="Your phone’s own sound. To hear it here, allow notifications and turn off silent mode." />
      )}
    </>
  );
}
