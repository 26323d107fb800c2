import { useEffect } from 'react';
import { usePendingLink } from '../providers/LinkProvider';
import { hasLinkScreen, openLinkScreen } from '../utils/linkScreens';

/** Opens the pending link. Render it after the member's navigator, which registers itself in an effect. */
export function LinkOpener() {
  const { pendingLink, clearPendingLink } = usePendingLink();

  useEffect(() => {
    if (!pendingLink) {
      return;
    }
    clearPendingLink();
    if (hasLinkScreen(pendingLink)) {
      openLinkScreen(pendingLink);
    }
  }, [pendingLink, clearPendingLink]);

  return null;
}
