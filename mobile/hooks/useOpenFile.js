import { useNavigation } from '@react-navigation/native';

export function useOpenFile() {
  const navigation = useNavigation();
  return ({ url, name, mime }) => navigation.navigate('FileViewer', { url, name, mime });
}
