import { useCallback } from 'react';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { showToast } from './toast';

/** Returns a stable function that copies `text` to the clipboard and confirms with `message`. */
export function useCopyText() {
  const { sharing } = useDeviceAdapters();
  return useCallback(
    (text, message) => {
      sharing.copyText(text);
      showToast(message);
    },
    [sharing],
  );
}
