import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { resolveApiUrl } from '@/lib/api/client';
import { type Gradient, gradients } from '@/lib/theme/tokens';

const SUBJECT_ARTWORK: { pattern: RegExp; icon: IconName; gradient: Gradient }[] = [
  { pattern: /فيزيا|physic/i, icon: 'flash', gradient: gradients.violet },
  { pattern: /كيميا|chemi/i, icon: 'flask', gradient: gradients.teal },
  { pattern: /رياضيات|math/i, icon: 'calculator', gradient: gradients.sunset },
  { pattern: /[اأإ]حياء|biolog/i, icon: 'leaf', gradient: gradients.green },
  { pattern: /ن[كجگ]ليز|فرنس|english|french/i, icon: 'language', gradient: gradients.blue },
  { pattern: /عربي|arabic/i, icon: 'book', gradient: gradients.amber },
];
const DEFAULT_ARTWORK = { icon: 'school', gradient: gradients.hero } as const;

interface CourseCoverProps {
  course: { subject: string; coverUrl: string | null };
  /** The size and radius. */
  className: string;
  iconSize?: number;
}

/** The cover image, over the subject's gradient and icon, which show when there is no image. */
export function CourseCover({ course, className, iconSize = 36 }: CourseCoverProps): ReactNode {
  const { icon, gradient } =
    SUBJECT_ARTWORK.find(({ pattern }) => pattern.test(course.subject)) ?? DEFAULT_ARTWORK;
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden ${className}`}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -end-[30%] -top-[40%] aspect-square w-[85%] rounded-full bg-white/10" />
      <Icon name={icon} size={iconSize} color="onPrimary" />
      {course.coverUrl && (
        <Image
          source={resolveApiUrl(course.coverUrl)}
          recyclingKey={course.coverUrl}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
