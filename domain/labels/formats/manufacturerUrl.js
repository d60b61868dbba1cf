// Parses a manufacturer's service URL, such as https://host/warranty?sn={serial}. It is not a battery passport.
import { readNamedKeys } from '../identifiers/namedKeys.js';
import { createLabel } from '../label.js';

export function parseManufacturerUrl({ url }) {
  if (!url) return null;

  // A single-page application keeps its parameters in the fragment: "#/device?sn=A1042" or "#sn=A1042".
  const fragmentParameters = new URLSearchParams(url.hash.slice(1).split('?').pop());
  return createLabel(readNamedKeys([...url.searchParams, ...fragmentParameters]));
}
