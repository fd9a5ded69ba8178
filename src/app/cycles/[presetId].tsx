export { EditCycleScreen as default } from '../../screens/cycle-form/edit-cycle-screen';
