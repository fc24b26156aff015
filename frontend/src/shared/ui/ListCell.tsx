import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index?: number;
}

/** A browser reports a row's size late, and FlashList throws if that row has gone meanwhile. */
export function ListCell({ index: _index, onLayout, ...view }: ListCellProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}
