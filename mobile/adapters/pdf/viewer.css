/* Layout of the elements that the PDF.js viewer creates. Metro rejects the relative URLs in its own stylesheet. */
.pdfContainer {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer .page {
  --user-unit: 1;
  --total-scale-factor: calc(var(--scale-factor) * var(--user-unit));
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: relative;
  margin: 12px auto;
  overflow: hidden;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}

/* A touch must target the page: a canvas that is replaced during a pinch would end the gesture. */
.pdfViewer .page * {
  pointer-events: none;
}

.pdfViewer :is(.canvasWrapper, canvas, .textLayer, .annotationLayer) {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  transform-origin: 0 0;
}

/* The text layer is for screen readers. The annotation layer holds stamps and signatures. */
.pdfViewer :is(.textLayer, .annotationTextContent) {
  color: transparent;
}

.pdfViewer :is(.textLayer span, .annotationLayer section) {
  position: absolute;
  transform-origin: 0 0;
}

.pdfViewer .textAnnotation img {
  display: none;
}

.pdfViewer :is([data-main-rotation='90'], [data-main-rotation='270'] .norotate) {
  transform: rotate(90deg) translateY(-100%);
}

.pdfViewer :is([data-main-rotation='180'], [data-main-rotation='180'] .norotate) {
  transform: rotate(180deg) translate(-100%, -100%);
}

.pdfViewer :is([data-main-rotation='270'], [data-main-rotation='90'] .norotate) {
  transform: rotate(270deg) translateX(-100%);
}
