export { routeSystemLink as redirectSystemPath } from '@/stores/capture/systemLinks';
