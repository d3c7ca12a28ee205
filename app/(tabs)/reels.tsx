import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function TabScreen(): ReactNode {
  return <Screen isTab>{null}</Screen>;
}
