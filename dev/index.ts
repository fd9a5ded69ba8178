// Installs the loader that the dynamic import below needs.
import 'expo';
import { Platform } from 'react-native';

// Each branch imports modules that the other platform cannot load.
if (Platform.OS === 'web') {
  void import('./preview/start-preview').then(({ startPreview }) => startPreview());
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A phone needs the app registered synchronously.
  require('./phone-entry');
}
