import MoreScreen from '@/components/more/MoreScreen';
import { tabRoute } from '@/components/shell/tabRoute';

export default tabRoute(MoreScreen);
