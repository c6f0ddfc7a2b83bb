import { formatDateRange, formatLocalDateTime, formatWeekdayDate } from '../time/index.js';
import { escapeMarkup } from './exportedText.js';

const STYLESHEET = `@page { margin: 18mm }
body { font: 11pt/1.45 system-ui, sans-serif }
h2 { margin-top: 2em; border-bottom: 1px solid silver }
h2, h3 { break-after: avoid }
article { margin: 0.7em 0; break-inside: avoid }
p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
small { display: block; color: dimgray; overflow-wrap: anywhere }
img { height: 45mm; margin: 2mm 2mm 0 0; border-radius: 2mm }`;

const createElement = (tagName, text) =>
  text ? `<${tagName}>${escapeMarkup(text)}</${tagName}>` : '';
const joinTexts = (texts, separator = ' · ') => texts.filter(Boolean).join(separator);

function createArticle(heading, details, text, markup = '') {
  const content =
    createElement('b', heading) + createElement('small', details) + createElement('p', text);
  return `<article>${content}${markup}</article>`;
}

function createSection(title, fragments) {
  return fragments.length > 0 ? createElement('h2', title) + fragments.join('') : '';
}

function renderDay({ date, leg, items }, index) {
  const heading = joinTexts([`Day ${index + 1}`, formatWeekdayDate(date), leg.destinationName]);
  const articles = items.map(({ time, title, placeName, note }) =>
    createArticle(joinTexts([time, title]), placeName, note),
  );
  return createElement('h3', heading) + articles.join('');
}

function renderBooking(booking) {
  const details = joinTexts([
    joinTexts([booking.startAt, booking.endAt].filter(Boolean).map(formatLocalDateTime), ' to '),
    joinTexts([booking.placeName, booking.endPlaceName], ' to '),
    joinTexts([booking.carrierOrVenue, booking.serviceNumber], ' '),
    booking.confirmationCode && `Code ${booking.confirmationCode}`,
    booking.url,
  ]);
  return createArticle(booking.title, details, booking.note);
}

/**
 * `photoUris` maps a photo key to an image URI. A photo that it lacks is left out. Entries name
 * their author when `namesByUserId` has several people.
 */
export function createPrintableHtml(
  { title, days, bookings, entries },
  photoUris = new Map(),
  namesByUserId = {},
) {
  const isGroup = Object.keys(namesByUserId).length > 1;
  function renderEntry({ authorId, takenAt, placeName, text, photoKeys }) {
    const images = photoKeys
      .filter((key) => photoUris.has(key))
      .map((key) => `<img alt="" src="${escapeMarkup(photoUris.get(key))}">`);
    const details = joinTexts([isGroup && namesByUserId[authorId], placeName]);
    return createArticle(formatLocalDateTime(takenAt), details, text, images.join(''));
  }
  return [
    `<!doctype html><meta charset="utf-8">${createElement('title', title)}<style>${STYLESHEET}</style>`,
    createElement('h1', title),
    createElement('p', formatDateRange(days[0].date, days.at(-1).date)),
    createSection('Itinerary', days.map(renderDay)),
    createSection('Bookings', bookings.map(renderBooking)),
    createSection('Journal', entries.map(renderEntry)),
  ].join('\n');
}
