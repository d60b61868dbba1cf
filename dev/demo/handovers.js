// Generates and stores the handover of each unit that is in operation.
import { inspectPdf } from '@cellhaul/server/files/inspection.js';
import { runWithPdfRenderer } from '../pdf.js';

export function storeHandovers(demo, batches) {
  const units = batches.flatMap((batch) => batch.units.slice(0, batch.stageCounts?.ActiveOperation ?? 0));
  // A handover prints the real time of its issue, so it is not backdated.
  demo.setTime(new Date());
  return runWithPdfRenderer(async (renderPdf) => {
    for (const { id: unitId } of units) {
      const { html, revision } = await demo.callRoute('manager', 'GET /units/:unitId/handover', { unitId });
      const file = await inspectPdf({ name: 'handover.pdf', bytes: await renderPdf(html) });
      await demo.callRoute('manager', 'POST /units/:unitId/handover', { unitId, revision, file });
    }
  });
}
