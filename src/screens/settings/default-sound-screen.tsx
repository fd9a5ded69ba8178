import type { ReactNode } from 'react';

import { SoundPicker } from '../../components/sound-picker';
import { StackScreen } from '../../ui/screen';
import { Footnote } from '../../ui/section';
import { usePreferences } from './use-preferences';

export function DefaultSoundScreen(): ReactNode {
  const { preferences, savePreferences } = usePreferences();
  return (
    <StackScreen>
      <SoundPicker
        value={preferences.defaultSoundId}
        onChange={(soundId) => savePreferences({ defaultSoundId: soundId })}
      />
      <Footnote text="Used for new cycles and for “Just this once”. Saved cycles keep their own sound." />
    </StackScreen>
  );
}
