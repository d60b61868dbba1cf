// Configures the PDF.js viewer, which renders only the pages near the viewport and keeps at most ten of them.
import { AnnotationMode, getDocument, TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker runs it on the main thread. A page loaded from file:// cannot start a Worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

// 12 MB a page. Above this size PDF.js adds a full-resolution canvas for the visible area alone.
const MAX_CANVAS_PIXELS = 3_000_000;
const MAX_SCALE = 4;
const REDRAW_DELAY_MS = 300;
const GUTTER_PX = 12;

/** Fits the page to the width of `container`, again after a rotation, and zooms in from there on a pinch. */
function enableZoom({ viewer, container, signal }) {
  let fittedScale = 0;
  let fittedWidth = 0;
  let pinchScale = 0;

  const resizeObserver = new ResizeObserver(() => {
    if (container.offsetWidth === 0 || container.offsetWidth === fittedWidth) return;
    fittedWidth = container.offsetWidth;
    viewer.currentScaleValue = 'page-width';
    fittedScale = viewer.currentScale * (1 - (2 * GUTTER_PX) / container.clientWidth);
    viewer.currentScale = fittedScale;
    if (viewer.currentPageNumber === 1) container.scrollTo(0, 0);
  });
  resizeObserver.observe(container);
  signal.addEventListener('abort', () => resizeObserver.disconnect());

  // TouchManager reports screen coordinates, which are offset from the container's by the native header.
  let origin = [0, 0];
  function updateOrigin({ touches }) {
    if (touches.length !== 2) return;
    const { left, top } = container.getBoundingClientRect();
    origin = [
      (touches[0].clientX + touches[1].clientX) / 2 - left,
      (touches[0].clientY + touches[1].clientY) / 2 - top,
    ];
  }
  container.addEventListener('touchmove', updateOrigin, { passive: true, signal });

  new TouchManager({
    container,
    signal,
    onPinchStart() {
      pinchScale = viewer.currentScale;
    },
    onPinching(_screenOrigin, previousDistance, distance) {
      pinchScale = Math.max(fittedScale, Math.min((pinchScale * distance) / previousDistance, MAX_SCALE));
      viewer.updateScale({ scaleFactor: pinchScale / viewer.currentScale, origin, drawingDelay: REDRAW_DELAY_MS });
    },
  });
}

/** Shows the PDF `data`, a binary string, in `container` until `signal` aborts. Rejects when it cannot be parsed. */
export async function mountViewer({ container, data, signal }) {
  const loadingTask = getDocument({ data, isEvalSupported: false, useWasm: false });
  signal.addEventListener('abort', () => loadingTask.destroy());
  const pdfDocument = await loadingTask.promise;

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  // A link in an uploaded file must not navigate this WebView, which has a bridge to the app.
  linkService.externalLinkEnabled = false;
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    annotationMode: AnnotationMode.ENABLE,
    enableAutoLinking: false,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  eventBus.on('pagesinit', () => enableZoom({ viewer, container, signal }), { signal });
  signal.addEventListener('abort', () => viewer.setDocument(null));

  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);
  await viewer.pagesPromise;
}
