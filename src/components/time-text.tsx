import type { ReactNode } from 'react';

import type { LocalTime } from '../domain/time-zone';
import { useTime } from '../hooks/use-time';
import { Text, type TextProps } from '../ui/text';

interface TimeTextProps extends Omit<TextProps, 'children'> {
  formatText(time: LocalTime): string;
}

/** Text that depends on the time. It renders alone on a tick, and only if its text changes. */
export function TimeText({ formatText, ...textProps }: TimeTextProps): ReactNode {
  const text = useTime(formatText);
  return <Text {...textProps}>{text}</Text>;
}
