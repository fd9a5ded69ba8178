export { MachineDetailScreen as default } from '../../../screens/machine-detail/machine-detail-screen';
