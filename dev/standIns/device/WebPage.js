import { useEffect, useRef } from 'react';

export function WebPage({ title, url, onNavigate }) {
  const frame = useRef(null);
  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frame.current?.contentWindow && data?.url) onNavigate?.(data.url);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigate]);

  return <iframe ref={frame} title={title} src={url} style={{ flex: 1, border: 0 }} />;
}
