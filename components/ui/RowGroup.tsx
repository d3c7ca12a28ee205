import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of a few rows with dividers. For a long list, use GroupedRow in a FlatList. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
