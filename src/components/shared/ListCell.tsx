import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws if a row's layout event arrives after a search has removed the row. */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return <View {...props} onLayout={(event) => isMounted.current && onLayout?.(event)} />;
}
