/* Layout of the PDF pages, on top of the PDF.js viewer's own stylesheet. */
.pdfContainer {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfContainer .pdfViewer.removePageBorders .page {
  margin: 12px auto;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}
