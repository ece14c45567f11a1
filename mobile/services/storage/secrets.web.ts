// A browser has no keychain, so secrets share the origin's private database.
export { deviceStore as secrets } from './deviceStore';
