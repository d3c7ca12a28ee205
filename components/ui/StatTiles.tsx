import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface Stat {
  value: string;
  label: string;
  isAccented?: boolean;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row gap-2">
      {stats.map(({ value, label, isAccented }) => (
        <Card key={label} className="flex-1 px-1 pb-2.5 pt-1.5">
          <View accessible aria-label={`${label}: ${value}`}>
            <AppText
              variant="title"
              color={isAccented ? 'accent' : 'text'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}
