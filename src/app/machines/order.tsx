export { MachineOrderScreen as default } from '../../screens/machine-order/machine-order-screen';
