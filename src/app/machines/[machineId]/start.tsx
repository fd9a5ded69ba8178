export { StartCycleScreen as default } from '../../../screens/start-cycle/start-cycle-screen';
