import { createFileName } from '@roamfold/domain/formats';
import { kindsByName } from '@roamfold/domain/mutations';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { readFileBytes } from '../../services/files';

const PHOTO_FIELD_PATTERN = /^(key|photoKeys|coverKey|avatarKey)$/;

async function readAccountSections(backend) {
  const sections = {};
  let cursor = null;
  do {
    const page = await backend.call('exportAccountData', { cursor });
    (sections[page.section] ??= []).push(...page.documents);
    ({ cursor } = page);
  } while (cursor);
  return sections;
}

async function readTripContent(database, trip, userId) {
  const collections = Object.values(kindsByName)
    .map(({ collection }) => collection)
    .filter(({ name }) => name !== 'trips');
  const readCollection = async ({ name, getPath }) => [
    name,
    await database.getDocuments({ path: getPath({ tripId: trip.id, userId }) }),
  ];
  return { trip, ...Object.fromEntries(await Promise.all(collections.map(readCollection))) };
}

/**
 * Streams a zip of the user's data to `appendBytes`, one trip or photo at a time, and resolves to
 * the number of photos that the server does not have.
 */
export async function writeAccountArchive(
  { userId, context: { backend, database }, media },
  appendBytes,
  onProgress,
) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    appendBytes(bytes);
  });
  const photoKeys = new Set();

  function addFile(path, bytes) {
    const file = new ZipPassThrough(path);
    zip.add(file);
    file.push(bytes, true);
  }

  function collectPhotoKeys(fieldName, value) {
    if (value && PHOTO_FIELD_PATTERN.test(fieldName))
      [value].flat().forEach((key) => photoKeys.add(key));
    return value;
  }
  const addJson = (path, data) => addFile(path, strToU8(JSON.stringify(data, collectPhotoKeys, 2)));

  addJson('account.json', await readAccountSections(backend));
  const trips = await database.getDocuments({
    path: 'trips',
    where: [['memberIds', 'array-contains', userId]],
  });
  for (const [index, trip] of trips.entries()) {
    onProgress({ label: 'Trips', value: index, max: trips.length });
    addJson(
      `trips/${index + 1} ${createFileName(trip.title, 'json')}`,
      await readTripContent(database, trip, userId),
    );
  }

  let missingPhotoCount = 0;
  for (const [index, key] of [...photoKeys].entries()) {
    onProgress({ label: 'Photos', value: index, max: photoKeys.size });
    try {
      addFile(
        `photos/${key}.jpg`,
        await readFileBytes(await media.getPhotoUri(key, { variant: 'full' })),
      );
    } catch (error) {
      if (!['photo-missing', 'permission-denied'].includes(error.reason)) throw error;
      missingPhotoCount += 1;
    }
  }
  zip.end();
  return missingPhotoCount;
}
