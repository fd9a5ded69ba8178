import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Statistics } from '../../domain/statistics';
import { Card } from '../../ui/card';
import { rowStyles } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export interface StatisticsProps {
  statistics: Statistics;
  isExample: boolean;
}

interface StatisticCardProps {
  title: string;
  isExample: boolean;
  headline?: { figure: string; caption: string };
  children?: ReactNode;
}

export function StatisticCard(props: StatisticCardProps): ReactNode {
  const { title, isExample, headline, children } = props;
  return (
    <Card>
      <View accessible>
        <View style={rowStyles.spread}>
          <Text variant="secondary" color="textSecondary">
            {title}
          </Text>
          {isExample && <Tag label="Example" tone="accent" />}
        </View>
        {headline && (
          <View style={styles.headline}>
            <Text variant="countdown">{headline.figure}</Text>
            <Text variant="secondary" color="textSecondary">
              {headline.caption}
            </Text>
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
