import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button.js';

export function ChatButton({ job, ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Chat"
      variant="secondary"
      fill
      onPress={() => navigation.navigate('Chat', { jobId: job.id }, { pop: true })}
      {...props}
    />
  );
}
