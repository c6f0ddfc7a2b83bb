const DOWNLOAD_START_TIMEOUT_MS = 60_000;

export const readFileText = async (uri) => (await fetch(uri)).text();
export const readFileBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
export const getPrintableImageUri = (uri) => uri;

/** Downloads a file. `writeContent(appendBytes)` produces it in pieces. */
export async function saveFile(name, mimeType, writeContent) {
  const pieces = [];
  await writeContent((bytes) => pieces.push(new Blob([bytes])));
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_TIMEOUT_MS);
}

/** A browser makes the PDF in its print dialog. The frame's sandbox allows no script. */
export async function savePdf(name, html) {
  const frame = Object.assign(document.createElement('iframe'), {
    title: name,
    hidden: true,
    sandbox: 'allow-same-origin allow-modals',
    srcdoc: html,
  });
  await new Promise((resolve) =>
    document.body.appendChild(frame).addEventListener('load', resolve),
  );
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
