// Loaded first, so that its clean-up follows the tests of every area.
import './support/renderApp';

const AREAS = [
  'routes',
  'gettingIn',
  'capture',
  'plainWords',
  'process',
  'actions',
  'fields',
  'greenDays',
  'lists',
  'settings',
  'platform',
  'storage',
];

// One test file, because Jest loads React Native and the whole app anew for each.
describe.each(AREAS)('%s', (area) => void require(`./screens/${area}`));
