import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourseCover } from '@/components/courses/CourseCover';
import { Button } from '@/components/ui/Button';
import { ImageSourceSheet } from '@/components/ui/ImageSourceSheet';
import type { CourseFormValues } from '@/lib/editor/course-form';
import { getLocalImageSource } from '@/lib/images';

interface CoverFieldProps {
  values: CourseFormValues;
  onChange(changes: Partial<CourseFormValues>): void;
}

export function CoverField({ values, onChange }: CoverFieldProps): ReactNode {
  const { t } = useLingui();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasCover = Boolean(values.newCover ?? values.coverUrl);

  return (
    <View>
      <View className="overflow-hidden rounded-card">
        <CourseCover course={values} className="h-36" iconSize={56} />
        {values.newCover && (
          <Image source={getLocalImageSource(values.newCover)} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          label={hasCover ? t`Change cover` : t`Add a cover`}
          icon="image-outline"
          variant="link"
          onPress={() => setIsPickerOpen(true)}
        />
        {hasCover && (
          <Button
            label={t`Remove cover`}
            icon="trash-outline"
            variant="link"
            onPress={() => onChange({ newCover: null, coverUrl: null })}
          />
        )}
      </View>
      <ImageSourceSheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(newCover) => onChange({ newCover })}
      />
    </View>
  );
}
