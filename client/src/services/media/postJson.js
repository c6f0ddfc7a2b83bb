import { ReasonError } from '@roamfold/domain/errors';

function convertFailure({ status, response }, url) {
  const { reason, ...details } = response?.error?.details ?? {};
  const fallbackReason = status === 403 ? 'permission-denied' : 'unreachable';
  return new ReasonError(reason ?? fallbackReason, `POST ${url} returned ${status}`, details);
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. Failures are ReasonErrors. */
export function postJson(url, body, { idToken, timeoutMs, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    request.timeout = timeoutMs;
    request.setRequestHeader('Content-Type', 'application/json');
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    if (onProgress) request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () =>
      request.status === 200 ? resolve(request.response) : reject(convertFailure(request, url));
    request.onerror = () => reject(convertFailure(request, url));
    request.ontimeout = () =>
      reject(new ReasonError('timeout', `POST ${url} exceeded ${timeoutMs} ms`));
    request.send(JSON.stringify(body));
  });
}
