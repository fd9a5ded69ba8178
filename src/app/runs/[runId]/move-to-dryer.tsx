export { MoveToDryerScreen as default } from '../../../screens/start-cycle/move-to-dryer-screen';
