import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {View} from 'react-native';

interface LinkPromptProps {
  question: string;
  title: string;
  onPress(): unknown;
}

export function LinkPrompt({
  question,
  title,
  onPress,
}: LinkPromptProps): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text className="text-sm text-foregroundMuted">{question}</Text>
      <Button
        title={title}
        variant="link"
        size="small"
        className="px-1.5"
        onPress={onPress}
      />
    </View>
  );
}
