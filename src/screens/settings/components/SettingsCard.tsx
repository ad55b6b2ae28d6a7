import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';

/** A card whose children are rows, with a rule between each. */
export function SettingsCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card title={title} className={`gap-1 px-4 pb-1 ${title === undefined ? 'pt-1' : 'pt-4'}`}>
      <View>
        {Children.map(children, (row, index) => (
          <View className={`py-1.5 ${index > 0 ? 'border-t border-border' : ''}`}>{row}</View>
        ))}
      </View>
    </Card>
  );
}
