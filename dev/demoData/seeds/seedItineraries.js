import { DEMO_TRIPS } from '../demoTrips.js';

/** Rows are [dayNumber, time, title, placeName, lat, lng, note]. */
// prettier-ignore
const ITINERARIES = {
  lisbon: [
    [1, '14:00', 'Drop bags at the flat', 'Alfama', 38.7118, -9.13, 'Fourth floor, no lift. Pack light.'],
    [1, '17:00', 'Sunset from the top of Graça', 'Miradouro da Senhora do Monte', 38.7191, -9.1327],
    [1, '20:30', 'Petiscos and fado', 'Tasca do Chico', 38.7114, -9.1443, 'Cash only. Queue from 19:45.'],
    [2, '08:30', 'Tram 28 before the crowds', 'Martim Moniz', 38.7155, -9.136],
    [2, '10:00', 'Walk the castle walls', 'Castelo de São Jorge', 38.7139, -9.1335],
    [2, '13:00', 'Lunch at the market', 'Mercado da Ribeira', 38.707, -9.1457],
    [2, '16:00', 'Tile-painting workshop', 'Museu Nacional do Azulejo', 38.7247, -9.1139],
    [3, '08:10', 'Train to Sintra', 'Rossio station', 38.7143, -9.1409, 'Top up the travel cards the night before.'],
    [3, '10:00', 'Pena Palace', 'Palácio da Pena', 38.7876, -9.3906, 'Timed entry. The walk up from the gate takes 20 minutes.'],
    [3, '14:30', 'Down the Initiation Well', 'Quinta da Regaleira', 38.7963, -9.396],
    [4, '09:30', 'Pastéis, still warm', 'Pastéis de Belém', 38.6975, -9.2032],
    [4, '10:30', 'Jerónimos cloisters', 'Mosteiro dos Jerónimos', 38.6979, -9.2067],
    [4, '15:00', 'Bookshops and coffee', 'LX Factory', 38.7034, -9.1789],
    [4, '20:00', 'Leo’s birthday dinner', 'Cervejaria Ramiro', 38.7206, -9.1357],
    [5, '10:00', 'Ferry across the Tagus', 'Cacilhas', 38.6877, -9.1478],
    [5, '15:30', 'Metro to the airport', 'Lisbon Airport', 38.7742, -9.1342],
  ],
  kyoto: [
    [1, '16:00', 'Check in and find the bathhouse', 'Higashiyama', 34.9985, 135.7745],
    [1, '19:00', 'Yakitori by the river', 'Pontochō', 35.0055, 135.771],
    [2, '06:30', 'Torii gates at dawn', 'Fushimi Inari', 34.9671, 135.7727, 'The full loop takes about two hours.'],
    [2, '12:00', 'Graze through the market', 'Nishiki Market', 35.005, 135.7649],
    [3, '07:30', 'Bamboo grove', 'Arashiyama', 35.017, 135.6713],
    [3, '11:30', 'Temple lunch', 'Tenryū-ji', 35.0158, 135.6738],
    [4, '09:00', 'The Silver Pavilion', 'Ginkaku-ji', 35.027, 135.7982],
    [4, '11:00', 'Walk south along the canal', 'Philosopher’s Path', 35.0215, 135.7943],
    [4, '14:00', 'Tea and the brick aqueduct', 'Nanzen-ji', 35.0114, 135.7945],
    [4, '18:30', 'Lanterns after dark', 'Gion', 35.0037, 135.775],
    [5, '09:00', 'Day trip to see the deer', 'Nara Park', 34.685, 135.843],
    [6, '09:30', 'Hike from Kurama to Kibune', 'Kurama-dera', 35.118, 135.7707],
    [7, '10:00', 'Last matcha, then the train', 'Kyoto Station', 34.9858, 135.7588],
  ],
  asia: [
    [1, '19:00', 'Street food in Chinatown', 'Yaowarat Road', 13.741, 100.509],
    [2, '08:30', 'Grand Palace and Wat Pho', 'Grand Palace', 13.75, 100.4913, 'Cover shoulders and knees.'],
    [3, '10:00', 'Longtail boat through the canals', 'Thonburi', 13.725, 100.486],
    [6, '05:00', 'Sunrise at Angkor Wat', 'Angkor Wat', 13.4125, 103.867, 'Buy the three-day pass the evening before.'],
    [7, '08:00', 'Cycle to Ta Prohm', 'Ta Prohm', 13.4348, 103.8893],
    [9, '17:00', 'Egg coffee by the lake', 'Hoàn Kiếm Lake', 21.0288, 105.8525],
    [11, '08:00', 'Overnight boat', 'Hạ Long Bay', 20.91, 107.184],
    [15, '19:45', 'Supertree light show', 'Gardens by the Bay', 1.2816, 103.8636],
    [16, '12:00', 'Chicken rice', 'Maxwell Food Centre', 1.2803, 103.8447],
    [19, '07:00', 'Rice terraces', 'Tegallalang', -8.4312, 115.2793],
    [21, '03:30', 'Climb Batur for sunrise', 'Mount Batur', -8.242, 115.375],
  ],
  iceland: [
    [1, '15:00', 'Up the church tower', 'Hallgrímskirkja', 64.1417, -21.9266],
    [2, '10:30', 'Walk between two continents', 'Þingvellir', 64.2559, -21.1299],
    [2, '14:00', 'Geysir and Gullfoss', 'Gullfoss', 64.3271, -20.1199],
    [3, '11:00', 'The steps beside the falls', 'Skógafoss', 63.5321, -19.5114],
    [3, '15:00', 'Black sand beach', 'Reynisfjara', 63.4044, -19.0445, 'Stay well back from the waves.'],
    [4, '12:00', 'Glacier lagoon', 'Jökulsárlón', 64.0484, -16.1794],
  ],
  oaxaca: [
    [1, '09:00', 'Hot chocolate and pan de yema', 'Mercado 20 de Noviembre', 17.0578, -96.7271],
    [1, '17:00', 'Golden hour at Santo Domingo', 'Templo de Santo Domingo', 17.0657, -96.7231],
    [2, '08:30', 'Zapotec ruins', 'Monte Albán', 17.0439, -96.7678, 'There is no shade. Bring a hat.'],
    [2, '15:00', 'Mole cooking class', 'Jalatlaco', 17.0665, -96.7155],
    [3, '08:00', 'Swim above the stone waterfall', 'Hierve el Agua', 16.8656, -96.276],
  ],
  georgia: [
    [1, '11:00', 'Cable car to the fortress', 'Narikala', 41.688, 44.8085],
    [1, '18:00', 'Sulphur baths', 'Abanotubani', 41.6878, 44.8111],
    [2, '10:00', 'Flea market, then khinkali', 'Dry Bridge', 41.7009, 44.8029],
    [3, '09:00', 'Up the Military Highway', 'Ananuri', 42.1638, 44.7035],
    [4, '07:00', 'Hike to the church under Kazbek', 'Gergeti Trinity Church', 42.6625, 44.6203],
  ],
};

/** An item's id is its trip's key and its row number, as in "lisbon-1". Members take turns. */
export async function seedItineraries({ accounts }) {
  for (const [tripKey, rows] of Object.entries(ITINERARIES)) {
    const { tripId, memberNames } = DEMO_TRIPS[tripKey];
    const edits = rows.map(([dayNumber, time, title, placeName, lat, lng, note], rowIndex) => ({
      name: 'createItineraryItem',
      args: {
        id: `${tripKey}-${rowIndex + 1}`,
        dayId: `day-${dayNumber}`,
        fields: { time, title, placeName, lat, lng, note },
      },
    }));
    for (const [memberIndex, memberName] of memberNames.entries()) {
      const ownEdits = edits.filter((_, index) => index % memberNames.length === memberIndex);
      await accounts[memberName].pushMutations(tripId, ownEdits);
    }
  }
}
