// Generates a unit's handover: the server builds the HTML, the phone renders the PDF, and the server stores it.
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { PDF_TYPE } from './documents.js';

// The same as the @page rule of the handover HTML.
const PAGE_LAYOUT = { paperSize: 'A4', marginMm: 14 };

/** Returns `generateHandover(unit)`, which resolves with the stored document. */
export function useHandoverGenerator() {
  const { api } = useServices();
  const { printer } = useAdapters();

  return async function generateHandover({ id }) {
    const url = `/units/${id}/handover`;
    const { html, revision } = await api.get(url);
    const uri = await printer.renderPdf({ html, ...PAGE_LAYOUT });
    // The server names the document.
    return api.uploadFile({ url, data: { revision }, file: { uri, name: 'handover.pdf', mimeType: PDF_TYPE } });
  };
}
