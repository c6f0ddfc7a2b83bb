import { getJournalKind } from '@roamfold/domain/journal';
import { addDaysToDate } from '@roamfold/domain/time';

import { uploadPhoto } from '../../api/photos.js';
import { DEMO_TRIPS } from '../demoTrips.js';
import { drawPicture } from '../pictures/drawPicture.js';

const COVERS = {
  kyoto: 'dawn pagoda pines',
  iceland: 'night aurora water',
  oaxaca: 'golden agaves',
  georgia: 'dawn church',
};

/** Rows are [author, dayNumber, time, placeName, lat, lng, pictures, text, visibility]. */
// prettier-ignore
const JOURNALS = {
  kyoto: [
    ['maya', 1, '21:10', 'Pontochō', 35.0055, 135.771, ['night houses lanterns'], 'Nineteen hours of travel, and then a seat at a counter for six. I pointed at what the man next to me was having. He ordered the rest of my dinner for me.'],
    ['maya', 2, '07:05', 'Fushimi Inari', 34.9671, 135.7727, ['dawn gates', 'dawn pines', 'golden pagoda'], 'Jet lag is good for one thing. I had the gates to myself for almost an hour, with only crows and a man sweeping the steps. Go past the viewpoint: everyone turns back there.'],
    ['maya', 2, '22:30', 'Higashiyama', 34.9985, 135.7745, [], 'A bit lonely tonight, and I think that’s allowed. Called Mum. Tomorrow: no list, just walking.', 'private'],
    ['maya', 3, '08:00', 'Arashiyama', 35.017, 135.6713, ['forest bamboo', 'day water pines'], 'Nobody tells you about the sound. The stalks knock together when the wind picks up, like a slow wooden chime.'],
    ['maya', 3, '17:20', 'Yasaka Pagoda', 34.9986, 135.7792, ['sunset pagoda pines', 'sunset water', 'night lanterns pines'], 'Took the wrong bus back and ended up here just as the sky went pink. Best mistake of the week so far.'],
  ],
  iceland: [
    ['maya', 1, '15:40', 'Reykjavík', 64.1417, -21.9266, ['dawn houses'], 'The sun came up at eleven and is already leaving. From the tower the whole town looks like a box of crayons.'],
    ['hana', 2, '11:15', 'Þingvellir', 64.2559, -21.1299, ['dawn water church'], 'Walked from North America to Europe before lunch. Maya fell over twice, once on each continent.'],
    ['maya', 2, '23:40', 'Hella', 63.8353, -20.4003, ['night aurora water', 'night aurora church'], 'We had given up and were brushing our teeth when the guesthouse owner banged on every door. Forty minutes in pyjamas at minus nine. Worth it.'],
    ['maya', 3, '11:30', 'Skógafoss', 63.5321, -19.5114, ['day waterfall'], '527 steps, and the spray froze on my eyelashes. Hana is the yellow dot.'],
    ['hana', 3, '15:20', 'Reynisfjara', 63.4044, -19.0445, ['sunset water stacks'], 'Black sand, white foam, and waves that come much further than you think. We kept our distance.', 'members'],
    ['maya', 4, '12:45', 'Jökulsárlón', 64.0484, -16.1794, ['dawn water icebergs', 'day water icebergs', 'golden water stacks'], 'Thousand-year-old ice, drifting out to sea at walking pace. A seal followed us along the shore. Neither of us said much on the drive back.'],
  ],
  oaxaca: [
    ['priya', 1, '17:30', 'Templo de Santo Domingo', 17.0657, -96.7231, ['golden houses bunting', 'golden church'], 'Breakfast was a bowl of hot chocolate with bread to dunk in it. By five I had walked into a wedding parade and been handed a mezcal.'],
    ['priya', 2, '19:00', 'Jalatlaco', 17.0665, -96.7155, ['day houses bunting'], 'Mole negro has thirty-one ingredients and you are meant to burn several of them. Four hours of work, gone in ten minutes.'],
    ['priya', 3, '09:10', 'Hierve el Agua', 16.8656, -96.276, ['golden agaves', 'day water', 'sunset agaves'], 'Take the first colectivo. I swam at the edge of the cliff with nobody else there, then came home through the agave fields.'],
  ],
  georgia: [
    ['noor', 1, '20:15', 'Abanotubani', 41.6878, 44.8111, ['sunset houses'], 'Scrubbed within an inch of my life at the sulphur baths. I smell like a boiled egg and have never felt better.'],
    ['tomas', 3, '10:30', 'Ananuri', 42.1638, 44.7035, ['day water church'], 'Our driver stopped for the fortress, then for honey, then for his cousin. Three hours became six and I would not cut any of it.'],
    ['noor', 4, '08:20', 'Gergeti Trinity Church', 42.6625, 44.6203, ['dawn church', 'day pines', 'golden pines'], 'Started in the dark with two village dogs as guides. The cloud lifted off Kazbek for exactly as long as it took to eat a khachapuri.'],
  ],
};

async function addEntry(accounts, { tripId, startDate, legs }, id, row) {
  const [authorName, dayNumber, time, placeName, lat, lng, pictures, text, visibility] = row;
  const author = accounts[authorName];
  const photoKeys = [];
  for (const picture of pictures) {
    photoKeys.push(await uploadPhoto(author, await drawPicture(picture, id)));
  }
  const entry = {
    id,
    text,
    photoKeys,
    placeName,
    lat,
    lng,
    countryCode: legs[0].countryCode,
    timezone: legs[0].timezone,
    takenAt: `${addDaysToDate(startDate, dayNumber - 1)}T${time}`,
    visibility: visibility ?? 'publishable',
  };
  await author.pushMutations(tripId, [getJournalKind(visibility).createInsertMutation(entry)]);
}

/** An entry's id is its trip's key and its row number, as in "kyoto-entry-1". */
export async function seedJournals({ accounts }) {
  for (const [tripKey, rows] of Object.entries(JOURNALS)) {
    const trip = DEMO_TRIPS[tripKey];
    const owner = accounts[trip.memberNames[0]];
    const coverKey = await uploadPhoto(owner, await drawPicture(COVERS[tripKey]));
    await owner.pushMutation(trip.tripId, 'setTripCover', { coverKey });
    for (const [rowIndex, row] of rows.entries()) {
      await addEntry(accounts, trip, `${tripKey}-entry-${rowIndex + 1}`, row);
    }
  }
}
