import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { type Run, getEndMs, getProgress } from '../../domain/run';
import { useTime } from '../../hooks/use-time';
import { useTheme } from '../../ui/theme';

const STROKE_WIDTH = 10;

interface ProgressRingProps {
  run: Run;
  color: string;
  diameter: number;
}

export function ProgressRing({ run, color, diameter }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const progress = useTime(({ nowMs }) =>
    getProgress(run, run.status === 'running' ? nowMs : getEndMs(run)),
  );
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <Svg width={diameter} height={diameter}>
      <Circle {...circle} stroke={colors.border} />
      <Circle
        {...circle}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[circumference * progress, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
