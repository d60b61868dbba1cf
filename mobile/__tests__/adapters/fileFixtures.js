// Creates files in the in-memory file system that expo-file-system provides to Jest.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export function createSourceFile(content, fileName = 'source.bin') {
  const file = new File(Paths.cache, randomUUID(), fileName);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function readText(uri) {
  return new File(uri).textSync();
}
