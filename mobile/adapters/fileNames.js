// Builds file names that the iOS and Android file systems accept.

// Path separators, characters that FAT volumes reject, and characters that java.net.URI rejects in a path.
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f"#%*/:<>?[\\\]^`{|}]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;
// A UTF-16 code unit takes at most 3 bytes of the 255 that a name may have.
const MAX_STEM_LENGTH = 78;

function splitFileName(fileName) {
  const stem = fileName.replace(EXTENSION, '');
  return { stem, extension: fileName.slice(stem.length) };
}

/** Returns `fileName` as a single, visible path segment with its extension preserved. */
export function sanitizeFileName(fileName) {
  const { stem, extension } = splitFileName(fileName.replace(UNSAFE_CHARACTERS, '_').trim());
  const safeStem = stem.replace(/^\.+/, '').slice(0, MAX_STEM_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
  return `${safeStem || 'file'}${extension}`;
}

/** Returns `fileName`, with a counter before its extension when `existingNames` contains it in any letter case. */
export function getUniqueFileName(fileName, existingNames) {
  const lowerCaseNames = new Set(existingNames.map((name) => name.toLowerCase()));
  const { stem, extension } = splitFileName(fileName);
  let uniqueName = fileName;
  for (let counter = 2; lowerCaseNames.has(uniqueName.toLowerCase()); counter += 1) {
    uniqueName = `${stem} (${counter})${extension}`;
  }
  return uniqueName;
}
