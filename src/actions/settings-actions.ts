import { updateSettings } from '../db/settings-queries';
import type { Preferences } from '../domain/settings';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';

export function updatePreferences(app: AppContext, changes: Partial<Preferences>): void {
  commitWrite(app, () => updateSettings(app.database, changes));
}
