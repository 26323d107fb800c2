import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../api/context';
import { deleteCachedExport, EXPORT_FILE } from '../../api/deviceData';
import { downloadExport } from '../../api/privacy';
import { useDeviceAdapters } from '../../providers/DeviceProvider';

/**
 * Downloads the member's archive and opens the save dialog. `status` is idle, downloading, saving, unsaved or saved.
 * An unsaved archive stays cached until the screen closes, so that another attempt to save costs no data.
 */
export function useDataExport() {
  const api = useApi();
  const { downloads } = useDeviceAdapters();
  const [state, setState] = useState({ status: 'idle' });
  const [byteCount, setByteCount] = useState(0);
  const abortControllerRef = useRef(null);

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      deleteCachedExport(downloads);
    },
    [downloads],
  );

  async function saveArchive() {
    setState({ status: 'saving' });
    try {
      const isSaved = await downloads.saveFile(EXPORT_FILE);
      if (isSaved) {
        await deleteCachedExport(downloads);
      }
      setState({ status: isSaved ? 'saved' : 'unsaved' });
    } catch (error) {
      setState({ status: 'unsaved', error });
    }
  }

  async function startExport({ includesFiles }) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setByteCount(0);
    setState({ status: 'downloading' });
    try {
      await downloadExport(api, downloads, {
        includesFiles,
        signal,
        onProgress: setByteCount,
      });
    } catch (error) {
      await deleteCachedExport(downloads);
      setState({ status: 'idle', error: signal.aborted ? null : error });
      return;
    }
    await saveArchive();
  }

  return {
    ...state,
    byteCount,
    startExport,
    saveArchive,
    cancelExport: () => abortControllerRef.current.abort(),
  };
}
