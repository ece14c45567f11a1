import NextActions from '@/components/actions/NextActions';
import { tabRoute } from '@/components/shell/tabRoute';

export default tabRoute(NextActions);
