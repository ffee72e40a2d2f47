import { useNavigation } from '@react-navigation/native';

/** Back, or Home when a link left nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs', { screen: 'Home' });
}
