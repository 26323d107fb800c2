import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, border: 0 };

/** The fake checkout page posts the URL that it would navigate to, since a cross-origin frame's URL is unreadable. */
export function CheckoutView({ url, onUrlChange }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frameRef.current?.contentWindow) {
        onUrlChange(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onUrlChange]);

  return (
    <iframe ref={frameRef} title="Checkout" src={url} style={FRAME_STYLE} />
  );
}
