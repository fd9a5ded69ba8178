export { RunDetailScreen as default } from '../../../screens/run-detail/run-detail-screen';
