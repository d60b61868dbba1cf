// Small valid files for uploads in tests.

const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z';

export const JPEG_FILE = { name: 'photo.jpg', bytes: Buffer.from(JPEG_BASE64, 'base64') };

/** Returns a PDF whose content, and so whose hash, depends on `name`. */
export function createPdfFile(name = 'certificate.pdf') {
  return { name, bytes: Buffer.from(`%PDF-1.4\n% ${name}\n%%EOF\n`) };
}
