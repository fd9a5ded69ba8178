export { EditMachineScreen as default } from '../../../screens/machine-form/edit-machine-screen';
