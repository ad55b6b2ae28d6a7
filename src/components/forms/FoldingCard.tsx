import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabelParts } from '../ui/RowContainer';
import { Text } from '../ui/Text';
import type { FieldName } from './formSchema';
import type { FormFields } from './useEditorForm';

interface FoldingCardProps<Input> {
  form: FormFields<Input>;
  /** The fields inside. An error in any of them unfolds the card. */
  fields: readonly FieldName<Input>[];
  title: string;
  summary?: string;
  isInitiallyOpen?: boolean;
  /** Adds a border, for use on a card-coloured surface such as a sheet. */
  isOutlined?: boolean;
  children: ReactNode;
}

export function FoldingCard<Input>(props: FoldingCardProps<Input>) {
  const { form, fields, title, summary, isInitiallyOpen, children } = props;
  // Once opened, the fields stay mounted so that their text is still validated when folded.
  const [state, setState] = useState<'unopened' | 'open' | 'folded'>(
    isInitiallyOpen ? 'open' : 'unopened',
  );
  const { errors } = useFormState({ control: form.control });
  const isOpen = state === 'open';
  if (!isOpen && fields.some((field) => errors[field] !== undefined)) setState('open');

  return (
    <Card className={props.isOutlined ? 'border border-border' : ''}>
      <Pressable
        role="button"
        aria-label={joinLabelParts([title, summary])}
        aria-expanded={isOpen}
        onPress={() => setState(isOpen ? 'folded' : 'open')}
        className="flex-row items-center gap-3 rounded-card p-4 active:opacity-70"
      >
        <View className="flex-1">
          <Text weight="bold">{title}</Text>
          {summary !== undefined && (
            <Text size={13} tone="secondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {state !== 'unopened' && (
        <View className={isOpen ? 'gap-3 px-4 pb-4' : 'hidden'}>{children}</View>
      )}
    </Card>
  );
}
