// The DOM component behind PdfViewer. Expo bundles it separately and runs it in a WebView.
'use dom';

import { useEffect, useEffectEvent, useRef } from 'react';
import { mountViewer } from './mountViewer.js';
import './viewer.css';

export default function PdfPages({ chunkCount, readChunk, onError }) {
  const containerRef = useRef(null);

  const loadDocument = useEffectEvent(async (signal) => {
    try {
      let base64 = '';
      for (let index = 0; index < chunkCount; index += 1) base64 += await readChunk(index);
      signal.throwIfAborted();
      await mountViewer({ container: containerRef.current, data: atob(base64), signal });
    } catch (error) {
      if (!signal.aborted) onError(error.message);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    loadDocument(controller.signal);
    return () => controller.abort();
  }, []);

  return (
    <div ref={containerRef} className="pdfContainer">
      <div className="pdfViewer" />
    </div>
  );
}
