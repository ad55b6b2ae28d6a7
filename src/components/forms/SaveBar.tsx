import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../ui/Button';
import { FormErrorSummary } from './FormErrorSummary';
import type { EditorForm } from './useEditorForm';

export interface SaveBarProps<Input, Result> {
  form: EditorForm<Input, Result>;
  onSave(result: Result): void;
  saveLabel?: string;
  /** A lesser button beside Save. */
  secondaryAction?: ButtonProps;
}

export function SaveBar<Input, Result>(props: SaveBarProps<Input, Result>) {
  const { form, onSave, saveLabel, secondaryAction } = props;
  const { t } = useTranslation();
  return (
    <>
      <FormErrorSummary form={form} />
      <View className="flex-row flex-wrap gap-2">
        {secondaryAction && <Button variant="secondary" className="grow" {...secondaryAction} />}
        <Button
          label={saveLabel ?? t('common.save')}
          className="grow-[3]"
          onPress={() => form.submitForm(onSave)}
        />
      </View>
    </>
  );
}
