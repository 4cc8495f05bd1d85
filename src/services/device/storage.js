import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  load: (key) => AsyncStorage.getItem(key),
  save: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
