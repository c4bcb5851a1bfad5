import type * as phone from './output';

const frameId = 'printed-document';

// In a browser expo-print ignores its HTML and prints the app, so the page goes into a frame without scripts.
export const outputPdf: typeof phone.outputPdf = async (title, page) => {
  document.getElementById(frameId)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: frameId, title, srcdoc: page });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
