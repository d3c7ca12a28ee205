import type { ReactNode } from 'react';
import { ReelFeed } from '@/components/reels/ReelFeed';
import { ReelsEmptyState } from '@/components/reels/ReelsEmptyState';

export default function ReelsScreen(): ReactNode {
  return <ReelFeed emptyState={<ReelsEmptyState />} />;
}
