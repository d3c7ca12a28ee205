import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import type { FileField } from '@/hooks/uploads/useFileField';
import { formatFileSize } from '@/lib/uploads/file-size';
import { FieldError } from './FieldError';

export function NoteField({ field, hint }: { field: FileField; hint: string }): ReactNode {
  const { t } = useLingui();
  const { file } = field;
  return (
    <View className="gap-1.5">
      <Card className="px-4">
        {file ? (
          <ListRow
            title={file.name}
            subtitle={formatFileSize(file.sizeBytes)}
            leading={<IconCircle icon="document-text-outline" tone="success" />}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                color="textMuted"
                label={t`Remove the PDF`}
                onPress={field.clear}
              />
            }
          />
        ) : (
          <ListRow
            title={t`Attach a PDF note`}
            subtitle={hint}
            leading={<IconCircle icon="document-text-outline" />}
            trailing={<Icon name="add" color="accent" />}
            onPress={() => !field.isPicking && field.pick()}
          />
        )}
      </Card>
      <FieldError message={field.error} />
    </View>
  );
}
