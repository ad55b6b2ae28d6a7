import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { findCategoryByName } from '../../../domain/categoryNames';
import { useAppSelector } from '../../../state/hooks';

interface CategorySuggestionsProps {
  maxCount?: number;
  onSelect(name: string): void;
}

/** Chips for the common category names that the plan does not have yet. */
export function CategorySuggestions({ maxCount, onSelect }: CategorySuggestionsProps) {
  const { t } = useTranslation();
  const categories = useAppSelector((state) => state.plan.categories);
  const names = t('categories.suggestions', { returnObjects: true })
    .filter((name) => !findCategoryByName(categories, name))
    .slice(0, maxCount);
  if (names.length === 0) return null;

  return (
    <View>
      <Text size={13} tone="secondary">
        {t('categories.suggestionsTitle')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {names.map((name) => (
          <Chip
            key={name}
            icon="add"
            label={name}
            accessibilityLabel={t('categories.addSuggestion', { name })}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}
