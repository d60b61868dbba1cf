// File names that unpack unchanged on every operating system: short, ASCII, and unique without regard to case.

// Leaves about 100 of the 260 characters of a Windows path for the directory that the package is unpacked into.
const MAX_NAME_LENGTH = 80;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns the letters and digits of `text` without their accents, with a dash for each run of other characters. */
export function toSafeName(text) {
  const name = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^-|-$/g, '');
  return name === '' || WINDOWS_DEVICE_NAME.test(name) ? `${name}_` : name;
}

/** Returns `allocatePath(directory, text, extension?)`, which numbers a path that it has returned before. */
export function createPathAllocator() {
  const allocatedKeys = new Set();
  return function allocatePath(directory, text, extension = '') {
    const stem = `${directory}/${toSafeName(text)}`;
    let path = stem + extension;
    for (let suffix = 2; allocatedKeys.has(path.toLowerCase()); suffix += 1) path = `${stem}_${suffix}${extension}`;
    allocatedKeys.add(path.toLowerCase());
    return path;
  };
}
