import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';

export function ScreenBackground(): ReactNode {
  const colors = useColors();
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={[colors.backgroundStart, colors.backgroundEnd]}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -start-[70px] -top-[90px] h-[220px] w-[220px] rounded-full bg-glowViolet" />
      <View className="absolute -end-14 top-[150px] h-[120px] w-[120px] rounded-full bg-glowBlue" />
    </View>
  );
}
