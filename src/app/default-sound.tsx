export { DefaultSoundScreen as default } from '../screens/settings/default-sound-screen';
