import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../services/services';

export const sharing: SharingService = {
  async shareCsvFile(fileName, content) {
    // The OS clears the cache. On Android, the receiving app may read the file after this resolves.
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
