// FlashList renders nothing without native layout. FlatList takes the same props.
export { FlatList as FlashList } from 'react-native';
