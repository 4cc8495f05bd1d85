import { useNavigation } from '@react-navigation/native';

/** Goes to Settings with one setting's sheet open. */
export function useOpenSetting() {
  const navigation = useNavigation();
  return (sheet) => navigation.navigate('Settings', { sheet });
}
