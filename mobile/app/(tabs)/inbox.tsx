import InboxScreen from '@/components/inbox/InboxScreen';
import { tabRoute } from '@/components/shell/tabRoute';

export default tabRoute(InboxScreen);
