export { TimeLeftScreen as default } from '../../../screens/time-left/time-left-screen';
