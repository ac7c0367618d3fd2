import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { ReadResult } from '../domain/read-decision';
import { useServices } from './use-app-dependencies';

/** Runs the NFC reader while the screen is focused. `onResult` also receives QR results. */
export function useBlockReader(onResult: (result: ReadResult) => void): void {
  const { reader } = useServices();

  useEffect(() => reader.addResultListener(onResult), [onResult, reader]);

  useFocusEffect(
    useCallback(() => {
      reader.startReader();
      return reader.stopReader;
    }, [reader]),
  );
}
