export {
  RootLayout as default,
  ErrorBoundary,
  unstable_settings,
} from '../screens/root/root-layout';
