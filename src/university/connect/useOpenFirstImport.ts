import { useNavigation } from '@react-navigation/native';

/** Opens the first import directly above Home, which Back then leads to. */
export function useOpenFirstImport(): (connectionId: string) => void {
  const navigation = useNavigation();
  return (connectionId) =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'FirstImport', params: { connectionId } }],
    });
}
