export { DefaultEarlyAlertScreen as default } from '../screens/settings/default-early-alert-screen';
