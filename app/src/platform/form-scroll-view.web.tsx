// Browsers scroll to the focused input by themselves.
export { ScrollView as FormScrollView } from 'react-native';
