// Tests what PdfViewer passes to its DOM component.
import { render, screen } from '@testing-library/react-native';
import { PdfViewer } from '../../adapters/PdfViewer.js';

jest.mock('../../adapters/pdf/PdfPages.js', () => 'PdfPages');

const getPages = () => screen.UNSAFE_getByType('PdfPages');

test('serves base64 in chunks that concatenate to the whole', async () => {
  const base64 = `${'A'.repeat(1024 * 1024)}JVBERg==`;
  render(<PdfViewer base64={base64} />);

  const { chunkCount, readChunk } = getPages().props;

  expect(chunkCount).toBe(2);
  expect((await readChunk(0)) + (await readChunk(1))).toBe(base64);
});

test('remounts the pages only when base64 changes', () => {
  render(<PdfViewer base64="AAAA" />);
  const initialPages = getPages();

  screen.rerender(<PdfViewer base64="AAAA" backgroundColor="black" />);
  expect(getPages()).toBe(initialPages);

  screen.rerender(<PdfViewer base64="BBBB" />);
  expect(getPages()).not.toBe(initialPages);
});

test('passes a failure to onError as an Error', async () => {
  const onError = jest.fn();
  render(<PdfViewer base64="AAAA" onError={onError} />);

  await getPages().props.onError('Invalid PDF structure.');

  expect(onError).toHaveBeenCalledWith(new Error('Invalid PDF structure.'));
});
