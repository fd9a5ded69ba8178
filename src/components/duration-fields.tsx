import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type DurationDraft, toDurationDraft, toDurationSec } from '../domain/cycle-draft';
import { Chip } from '../ui/chip';
import { FieldError } from '../ui/text-field';
import { SPACING } from '../ui/theme';
import { DraftField } from './draft-field';

const COMMON_DURATIONS = [
  { label: '30 min', durationSec: 30 * 60 },
  { label: '1 h', durationSec: 60 * 60 },
  { label: '1½ h', durationSec: 90 * 60 },
  { label: '2 h', durationSec: 120 * 60 },
];

const FIELDS = [
  { name: 'hours', label: 'Hours' },
  { name: 'minutes', label: 'Minutes' },
] as const;

/** Hours and Minutes of the enclosing `FormProvider`, with chips for common durations. */
export function DurationFields(): ReactNode {
  const { setValue, trigger } = useFormContext<DurationDraft>();
  const { errors, isSubmitted } = useFormState<DurationDraft>();
  const [hours, minutes] = useWatch<DurationDraft, ['hours', 'minutes']>({
    name: ['hours', 'minutes'],
  });

  function selectDuration(durationSec: number): void {
    const draft = toDurationDraft(durationSec);
    setValue('hours', draft.hours, { shouldDirty: true });
    setValue('minutes', draft.minutes, { shouldDirty: true });
    if (isSubmitted) {
      void trigger();
    }
  }

  return (
    <View style={styles.container}>
      <View>
        <View style={styles.fields}>
          {FIELDS.map(({ name, label }) => (
            <View key={name} style={styles.field}>
              <DraftField
                name={name}
                label={label}
                placeholder="0"
                inputMode="numeric"
                selectTextOnFocus
                isLarge
                isErrorHidden
              />
            </View>
          ))}
        </View>
        <FieldError message={errors.hours?.message} />
        <FieldError message={errors.minutes?.message} />
      </View>
      <View role="radiogroup" aria-label="Common durations" style={styles.chips}>
        {COMMON_DURATIONS.map(({ label, durationSec }) => (
          <Chip
            key={durationSec}
            label={label}
            isOnCard
            isSelected={durationSec === toDurationSec({ hours, minutes })}
            onPress={() => selectDuration(durationSec)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
