import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

async function renderPages({ uri, headers }, container) {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url: uri, httpHeaders: headers }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1.5 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber}`,
      style: 'width: 100%',
    });
    await page.render({ canvas, viewport }).promise;
    container.append(canvas);
  }
}

export function PdfView({ source, onError, style }) {
  const containerRef = useRef(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(source, containerRef.current).catch(error =>
      reportError(error),
    );
  }, [source]);
  return (
    <ScrollView style={style}>
      <div ref={containerRef} />
    </ScrollView>
  );
}
