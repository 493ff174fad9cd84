import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onReconnect } from '../api';
import { onForeground } from '../device/foreground';

/** Calls `refresh` when the screen is focused and, while it is, when the app or the connection returns. */
export function useRefresh(refresh) {
  useFocusEffect(
    useCallback(() => {
      refresh();
      const stops = [onReconnect(refresh), onForeground(refresh)];
      return () => stops.forEach((stop) => stop());
    }, [refresh]),
  );
}
