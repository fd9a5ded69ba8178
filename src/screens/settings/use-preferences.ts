import { updatePreferences } from '../../actions/settings-actions';
import { getSettings } from '../../db/settings-queries';
import type { Preferences } from '../../domain/settings';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useErrorGuard } from '../../hooks/use-error-guard';

interface PreferencesState {
  preferences: Preferences;
  savePreferences(changes: Partial<Preferences>): void;
}

export function usePreferences(): PreferencesState {
  const app = useApp();
  const guardErrors = useErrorGuard();
  return {
    preferences: useDatabaseQuery(getSettings),
    savePreferences: (changes) => void guardErrors(() => updatePreferences(app, changes)),
  };
}
