/** Text, which has a cheaper twin in a browser. `AppText` and `Icon` draw through it. */
export { Text as default } from 'react-native';
