export { AddMachineScreen as default } from '../../screens/machine-form/add-machine-screen';
