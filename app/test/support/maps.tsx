export { View as default, View as Marker } from 'react-native';
