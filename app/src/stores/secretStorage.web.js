// A browser has no keychain. On the web, AsyncStorage is localStorage.
export { default as secretStorage } from '@react-native-async-storage/async-storage';
