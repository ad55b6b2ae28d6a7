import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppSelector } from '../../state/hooks';
import { CategorySuggestions } from '../shared/categories/CategorySuggestions';
import { useAddCategory } from '../shared/categories/useAddCategory';
import { CategoryRow } from './components/CategoryRow';
import { CategorySheet } from './components/CategorySheet';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useAppSelector((state) => state.plan.categories);
  const addCategory = useAddCategory();
  const [sheetTarget, setSheetTarget] = useState<{ categoryId?: string }>();

  return (
    <StackScreen
      title={t('categories.title')}
      footer={<Button icon="add" label={t('categories.add')} onPress={() => setSheetTarget({})} />}
    >
      <ScreenList
        data={categories}
        renderItem={({ item }) => <CategoryRow categoryId={item.id} onPress={setSheetTarget} />}
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        }
        ListFooterComponent={
          <View className="mt-3">
            <CategorySuggestions onSelect={addCategory} />
          </View>
        }
      />
      {sheetTarget && <CategorySheet {...sheetTarget} onClose={() => setSheetTarget(undefined)} />}
    </StackScreen>
  );
}
