import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { useCurrentUpload } from '@/hooks/uploads/useCurrentUpload';
import { UploadSummary } from './UploadSummary';

/** The Dashboard's card for the current upload. It renders nothing when there is none. */
export function ActiveUploadCard(): ReactNode {
  const job = useCurrentUpload();
  if (!job) return null;
  return (
    <Card>
      <UploadSummary job={job} onPress={() => router.navigate('/teacher/uploads')} />
    </Card>
  );
}
