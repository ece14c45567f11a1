import { tabRoute } from '@/components/shell/tabRoute';
import TodayScreen from '@/components/today/TodayScreen';

export default tabRoute(TodayScreen);
