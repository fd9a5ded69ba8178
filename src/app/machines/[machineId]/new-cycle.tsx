export { AddCycleScreen as default } from '../../../screens/cycle-form/add-cycle-screen';
