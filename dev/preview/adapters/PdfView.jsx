import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
      style: 'display: block; width: 100%; margin-bottom: 10px',
    });
    await page.render({ canvas, viewport }).promise;
    container.append(canvas);
  }
  return pdf.numPages;
}

export function PdfView({
  source,
  renderProgress,
  onLoad,
  onPageChange,
  onError,
  style,
}) {
  const containerRef = useRef(null);
  const [pageCount, setPageCount] = useState(0);
  const handleLoad = useEffectEvent(loadedPageCount => {
    setPageCount(loadedPageCount);
    onLoad(loadedPageCount);
  });
  const handleError = useEffectEvent(error =>
    onError({ isPasswordRequired: error.name === 'PasswordException' }),
  );
  useEffect(() => {
    renderPages(source, containerRef.current).then(
      loadedPageCount => handleLoad(loadedPageCount),
      error => handleError(error),
    );
  }, [source]);

  function handleScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const centerOffset = contentOffset.y + layoutMeasurement.height / 2;
    onPageChange(Math.ceil((centerOffset / contentSize.height) * pageCount));
  }

  return (
    <ScrollView
      scrollEnabled={pageCount > 0}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      style={style}
      contentContainerStyle={styles.content}
    >
      {pageCount === 0 ? renderProgress(0) : null}
      <div ref={containerRef} hidden={pageCount === 0} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
