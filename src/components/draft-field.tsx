import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError, TextField, type TextFieldProps } from '../ui/text-field';

interface DraftFieldProps extends Omit<TextFieldProps, 'isInvalid'> {
  name: 'name' | 'location' | 'hours' | 'minutes' | 'earlyAlertMin';
  /** For narrow fields whose parent shows the message at full width. */
  isErrorHidden?: boolean;
}

/** A text field of the enclosing `FormProvider`. */
export function DraftField({ name, isErrorHidden, ...fieldProps }: DraftFieldProps): ReactNode {
  const { trigger } = useFormContext();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
    formState: { isSubmitted },
  } = useController({ name });

  function changeText(text: string): void {
    onChange(text);
    // One field can cause or clear another's error, as Hours does for Minutes.
    if (isSubmitted || error) {
      void trigger();
    }
  }

  return (
    <View>
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        onChangeText={changeText}
        isInvalid={error !== undefined}
      />
      {!isErrorHidden && <FieldError message={error?.message} />}
    </View>
  );
}

export function EarlyAlertField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  return (
    <DraftField
      name="earlyAlertMin"
      label="Early alert"
      unit="min before the end"
      placeholder="Off"
      inputMode="numeric"
      selectTextOnFocus
      autoFocus={autoFocus}
    />
  );
}
