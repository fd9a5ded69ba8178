import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveActivityContent } from '../domain/live-activity-plan';

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can use its parameters and `@expo/ui`, but nothing else from module scope.
 */
export function RunActivity(
  content: LiveActivityContent,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const isDone = content.isFinished || environment.isStale === true;
  const interval = { lower: new Date(content.startMs), upper: new Date(content.endMs) };
  const secondaryModifiers = [
    font({ textStyle: 'subheadline' }),
    foregroundStyle({ type: 'hierarchical', style: 'secondary' }),
    lineLimit(1),
  ];

  function renderIcon(size: number): ReactElement {
    const machineSymbol = content.machineType === 'dryer' ? 'dryer.fill' : 'washer.fill';
    return (
      <Image
        systemName={isDone ? 'checkmark.circle.fill' : machineSymbol}
        size={size}
        color={content.machineColor}
        modifiers={[accessibilityLabel(content.machineName)]}
      />
    );
  }

  // A timer text takes all the width that it is offered, so `width` bounds it.
  function renderCountdown(size: number, width: number): ReactElement {
    const modifiers = [
      font({ size, weight: 'bold', design: 'rounded' }),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      frame({ width, alignment: 'trailing' }),
    ];
    if (isDone) {
      return <Text modifiers={modifiers}>Done</Text>;
    }
    return <Text timerInterval={interval} countsDown modifiers={modifiers} />;
  }

  function renderProgress(style: 'linear' | 'circular'): ReactElement {
    const modifiers = [progressViewStyle(style), tint(content.machineColor), labelsHidden()];
    if (isDone) {
      return <ProgressView value={1} modifiers={modifiers} />;
    }
    return <ProgressView timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  }

  const machineName = (
    <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(1)]}>{content.machineName}</Text>
  );
  const cycleSummary = (
    <HStack spacing={4}>
      <Text modifiers={secondaryModifiers}>{content.cycleName}</Text>
      <Spacer />
      <Text modifiers={secondaryModifiers}>{isDone ? 'ended' : 'ends'}</Text>
      <Text date={interval.upper} dateStyle="time" modifiers={secondaryModifiers} />
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={12}>
          {renderIcon(28)}
          {machineName}
          <Spacer />
          {renderCountdown(32, 128)}
        </HStack>
        {renderProgress('linear')}
        {cycleSummary}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 8 })]}>
        {machineName}
        <HStack>
          {renderIcon(20)}
          <Spacer />
          {renderCountdown(22, 88)}
        </HStack>
      </VStack>
    ),
    compactLeading: renderIcon(16),
    compactTrailing: renderCountdown(14, 56),
    minimal: isDone ? renderIcon(16) : renderProgress('circular'),
    expandedLeading: renderIcon(28),
    expandedTrailing: renderCountdown(24, 96),
    expandedBottom: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ horizontal: 8 })]}>
        {machineName}
        {renderProgress('linear')}
        {cycleSummary}
      </VStack>
    ),
  };
}
