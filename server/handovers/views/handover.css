/*
 * The handover's page layout. WebKit splits table rows, and repeats neither fixed elements nor table headers on each
 * page. So a row is a block, a group of rows is a block with its own column names, a heading shares the block of its
 * first row, and the watermark spans the whole document.
 */
html {
  font-size: 8.75pt;
}
main {
  position: relative;
}
.block {
  break-inside: avoid;
}

.has-watermark {
  padding-right: 10mm;
}
.watermark {
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  width: 7mm;
  overflow: hidden;
}
.watermark b {
  display: block;
  width: 7mm;
  height: 29.5mm;
  font-size: 12pt;
  line-height: 7mm;
  text-align: center;
  writing-mode: vertical-rl;
  break-inside: avoid;
}

.qr-code svg {
  display: block;
  width: 21mm;
  height: 21mm;
}
.heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 6mm 0 1.2mm;
  border-bottom: 1pt solid var(--accent);
}
.panels {
  display: flex;
  gap: 8mm;
}
.row {
  display: flex;
  gap: 3mm;
  padding: 1.3mm 0;
  border-top: 0.5pt solid var(--rule);
}
.heading + .row {
  border-top: 0;
}
.column-names {
  color: var(--muted);
  font-size: 0.86rem;
  font-weight: 700;
}
.reading {
  display: flex;
  gap: 3mm;
  break-inside: avoid;
}
.reading + .reading {
  padding-top: 1.3mm;
}

.number-column {
  width: 6mm;
  white-space: nowrap;
}
.label-column {
  width: 27mm;
}
.value-column {
  width: 21mm;
}
.status-column {
  width: 18mm;
}
.person-column {
  width: 37mm;
}
.status-column .badge {
  white-space: nowrap;
}

.note {
  margin-bottom: 1.6mm;
  padding-left: 2.2mm;
  border-left: 1.5pt solid var(--rule);
  white-space: pre-line;
}
.indented {
  margin-left: 9mm;
}
.multiline {
  white-space: pre-line;
}
.photos {
  display: flex;
  gap: 2.5mm;
  padding-bottom: 2mm;
}
.photos figure {
  width: 38.5mm;
}
.photos img {
  display: block;
  width: 100%;
  height: 29mm;
  margin-bottom: 0.8mm;
  background: var(--surface);
  object-fit: contain;
}
/* Two periods of the watermark, so that the last page holds a whole mark. */
footer {
  min-height: 59mm;
}
footer > p {
  padding-top: 2mm;
}
