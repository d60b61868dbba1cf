// Opens the exported PDF viewer as a phone's WebView does: from file://, with the bridge of Expo's DOM components.
/* global window */
import { pathToFileURL } from 'node:url';

/** Runs in the page. It answers `readChunk` with `base64`, and throws the message of `onError`. */
function installBridge(base64) {
  const initialProps = { names: ['readChunk', 'onError'], props: { chunkCount: 1 } };
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
    postMessage(json) {
      const { type, data } = JSON.parse(json);
      if (type !== '$$native_action') return;
      if (data.actionId === 'onError') throw new Error(data.args[0]);

      const detail = { type: '$$native_action_result', data: { ...data, result: base64 } };
      window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    },
  };
}

export async function openPdfViewer(page, { htmlPath, pdfBytes }) {
  await page.addInitScript(installBridge, pdfBytes.toString('base64'));
  await page.goto(pathToFileURL(htmlPath).href);
}
