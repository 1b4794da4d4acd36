import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secretStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
