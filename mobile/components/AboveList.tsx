import { useEffect, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHeldList } from '@/stores/shell/heldList';

/** For what stands above rows and can grow or go, such as a banner. It keeps its height while they are held. */
export default function AboveList({ style, ...rest }: ViewProps) {
  const frame = useRef<View>(null);
  const [height, setHeight] = useState<number>();
  useEffect(() => {
    const stop = useHeldList.subscribe(({ held }, before) => {
      if (!held || !before.held) setHeight(held ? frame.current?.offsetHeight : undefined);
    });
    return () => {
      stop();
      // A hidden screen does not hear of the release.
      setHeight(undefined);
    };
  }, []);
  return <View {...rest} ref={frame} style={[style, height !== undefined && { height }]} />;
}
