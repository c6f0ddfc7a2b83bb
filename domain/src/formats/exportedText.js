const MAX_FILE_NAME_LENGTH = 60;

/** Escapes text for HTML and XML, and drops the control characters that XML forbids. */
export function escapeMarkup(text) {
  return String(text ?? '')
    .replace(/[^\t\n\r -\ufffd]/g, '')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Keeps letters of every script, and replaces only what a file system or URI forbids. */
export function createFileName(title, extension) {
  const name = title.replace(/[/\\:*?"<>|#%\s]+|[^ -\uffff]+/g, ' ').replace(/^[. ]+/, '');
  return `${[...name].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Trip'}.${extension}`;
}
