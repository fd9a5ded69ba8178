import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MachineType } from '../domain/machine';
import { ON_SWATCH_COLOR } from '../ui/theme';

const BUBBLES = [
  { x: 36, depth: 0.45, radius: 3.4 },
  { x: 53, depth: 0.62, radius: 2 },
  { x: 64, depth: 0.38, radius: 2.6 },
];
const AIR_STREAM_DEPTHS = [0.08, 0.38, 0.68];

interface DrumContentsProps {
  machineType: MachineType;
  color: string;
  diameter: number;
  /** Where the contents begin, in percent of the diameter from the top. */
  topPercent: number;
}

/** Water in a washer, warm air in a dryer. It drifts while its screen is focused. */
export function DrumContents(props: DrumContentsProps): ReactNode {
  const { machineType, color, diameter, topPercent } = props;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const depthPercent = 100 - topPercent;
  const isWasher = machineType === 'washer';
  return (
    <View style={[styles.drum, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}>
      {/* The drawing is two diameters wide and repeats, so a shift of one diameter loops. */}
      <Animated.View
        style={{
          width: diameter * 2,
          animationName: { to: { transform: [{ translateX: -diameter }] } },
          animationDuration: isWasher ? '7s' : '5s',
          animationTimingFunction: 'linear',
          animationIterationCount: 'infinite',
          animationPlayState: isFocused && !isMotionReduced ? 'running' : 'paused',
        }}
      >
        <Svg width={diameter * 2} height={diameter} viewBox="0 0 200 100">
          {isWasher && <Path d={`${getWavePath(topPercent)} V100 H-50 Z`} fill={color} />}
          {!isWasher &&
            AIR_STREAM_DEPTHS.map((depth) => (
              <Path
                key={depth}
                d={getWavePath(topPercent + depth * depthPercent)}
                fill="none"
                stroke={color}
                strokeWidth={depthPercent / 8}
              />
            ))}
        </Svg>
      </Animated.View>
      {isWasher && (
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100" style={styles.bubbles}>
          {BUBBLES.map(({ x, depth, radius }) => (
            <Circle
              key={x}
              cx={x}
              cy={topPercent + depth * depthPercent}
              r={(radius * depthPercent) / 50}
              fill={ON_SWATCH_COLOR}
              opacity={0.55}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

/** Four periods across 200 units, with a margin on both sides for the ends of a stroke. */
function getWavePath(y: number): string {
  return `M-50 ${y} q12.5 -6 25 0${' t25 0'.repeat(11)}`;
}

const styles = StyleSheet.create({
  drum: { overflow: 'hidden' },
  bubbles: { position: 'absolute' },
});
