import { getSettings } from '../db/settings-queries';
import { isPremium } from '../domain/premium';
import { useDatabaseQuery } from './use-database-query';
import { useTime } from './use-time';

export function useIsPremium(): boolean {
  const settings = useDatabaseQuery(getSettings);
  return useTime(({ nowMs }) => isPremium(settings, nowMs));
}
