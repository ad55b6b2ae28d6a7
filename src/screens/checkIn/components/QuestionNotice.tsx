import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';

interface QuestionNoticeProps {
  title: string;
  message: string;
  accept: ButtonProps;
  decline: ButtonProps;
}

export function QuestionNotice({ title, message, accept, decline }: QuestionNoticeProps) {
  return (
    <Notice tone="warning" icon="time-outline" title={title} message={message}>
      <View className="flex-row flex-wrap gap-2">
        <Button {...decline} variant="secondary" className="grow" />
        <Button {...accept} className="grow" />
      </View>
    </Notice>
  );
}
