import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { openDashboard } from '../../hooks/use-route-record';

export function NotFoundScreen(): ReactNode {
  useFocusEffect(openDashboard);
  return null;
}
