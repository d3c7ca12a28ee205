import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-control bg-track px-1">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-xl px-1 ${isSelected ? 'bg-surfaceRaised' : 'bg-transparent'}`}
            >
              <AppText
                variant="caption"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'accent' : 'textMuted'}
                isCentered
              >
                {segment.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
