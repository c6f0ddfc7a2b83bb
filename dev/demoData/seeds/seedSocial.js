import { listDefaultHighlights } from '@roamfold/domain/publishing';

import { uploadPhoto } from '../../api/photos.js';
import { addPostComment, publishPost } from '../../api/posts.js';
import { DEMO_TRIPS } from '../demoTrips.js';
import { drawPicture } from '../pictures/drawPicture.js';

const BIOS = {
  maya: 'Slow trips, early mornings, too many notebooks. Next: the long way to Hawaii.',
  leo: 'Will plan a whole trip around one tram line.',
  priya: 'I travel for breakfast. Cook, market-lurker, collector of spoons.',
  tomas: 'Lisbon local. Ask me where not to eat.',
  hana: 'Walking is the right speed. Yellow raincoat in every photo.',
  noor: 'Overland only, when I can. 31 borders crossed on foot or by bus.',
};

const FOLLOWEES = {
  maya: ['priya', 'tomas', 'hana'],
  leo: ['maya', 'tomas', 'noor'],
  priya: ['maya', 'noor'],
  tomas: ['maya', 'noor', 'leo'],
  hana: ['maya', 'priya'],
  noor: ['maya', 'tomas', 'priya'],
};

/** Oldest first. A thread is a comment followed by its replies, each as [author, text]. */
// prettier-ignore
const POSTS = [
  { tripKey: 'iceland', likers: ['hana', 'leo', 'priya', 'noor'],
    caption: 'Four days, five hours of light in each, and one night I will never stop talking about. January is the quiet month: go.',
    threads: [
      [['priya', 'That aurora! Did you need a 4x4 in January?'], ['maya', 'Studded tyres were enough. Check https://safetravel.is every morning, though.'], ['hana', '@priya_eats I drove. She navigated, loosely.']],
      [['leo', 'Stealing day 3 as it is.']],
    ] },
  { tripKey: 'georgia', likers: ['tomas', 'leo', 'priya', 'hana', 'maya'],
    caption: 'From sulphur baths to a church above the clouds, all by marshrutka. The whole thing cost less than a weekend at home.',
    threads: [[['hana', 'How hard is the walk up to Gergeti?'], ['noor', 'About ninety minutes. Take the path left of the tower, it’s kinder.']]] },
  { tripKey: 'iceland', author: 'hana', title: 'Bring spikes for your boots', picture: 'day waterfall', legIndex: 1, audience: 'followers', likers: ['maya'],
    caption: 'Every path to a waterfall is a sheet of ice until April. Clip-on spikes cost a third as much at home as at the petrol station.' },
  { tripKey: 'lisbon', author: 'leo', title: 'Skip the 28, ride the 12', likers: ['tomas', 'maya'],
    caption: 'Same old yellow trams, the best stretch of Alfama, and you will actually get a seat. It leaves from Martim Moniz.',
    threads: [[['tomas', 'Please stop telling people this.']]] },
  { tripKey: 'kyoto', author: 'maya', title: 'Fushimi Inari before seven', picture: 'dawn gates', entryId: 'kyoto-entry-2', likers: ['hana', 'priya', 'tomas'],
    caption: 'The shrine never closes, and the first train gets you there ahead of everyone.',
    threads: [[['hana', 'There’s a tea house near the top that opens at eight. Have the kinako ice cream for me.']]] },
  { tripKey: 'lisbon', author: 'tomas', title: 'The best sunset costs a ferry ticket', picture: 'sunset water houses', likers: ['leo', 'noor'],
    caption: 'Cross to Cacilhas, turn right and keep walking along the old warehouses. The whole city turns gold across the river.' },
  { tripKey: 'oaxaca', likers: ['noor', 'hana', 'leo'],
    caption: 'Three days, seven moles, no regrets. Everything here is in walking distance except the pools, and those are worth the ride.',
    threads: [[['noor', '@maya_roams this one has your name on it.']]] },
];

async function publishDemoPost({ api, accounts }, post, postId) {
  const { tripKey, author, picture, entryId, likers, threads, ...fields } = post;
  const { tripId, memberNames } = DEMO_TRIPS[tripKey];
  const account = accounts[author ?? memberNames[0]];
  if (author) {
    const coverKey = picture && (await uploadPhoto(account, await drawPicture(picture, postId)));
    const highlights = entryId ? [{ tripId, id: entryId }] : [];
    const draft = { ...fields, tripId, highlights, coverKey, uploadedCoverKey: coverKey };
    return publishPost(account, 'tip', draft, postId);
  }
  const { coverKey } = await api.getDocument(`trips/${tripId}`);
  const entries = await api.getDocuments(`trips/${tripId}/journalEntries`);
  const highlights = listDefaultHighlights(
    entries.map((entry) => ({ ...entry, tripId })),
    account.userId,
  );
  return publishPost(account, 'trip', { ...fields, tripId, highlights, coverKey }, postId);
}

export async function seedSocial({ api, accounts }) {
  for (const [name, account] of Object.entries(accounts)) {
    await account.call('updateProfile', { displayName: account.displayName, bio: BIOS[name] });
    for (const followee of FOLLOWEES[name]) {
      await account.call('setFollow', { userId: accounts[followee].userId, isFollowing: true });
    }
  }
  for (const [index, post] of POSTS.entries()) {
    const postId = await publishDemoPost({ api, accounts }, post, `demo-post-${index + 1}`);
    for (const name of post.likers) {
      await accounts[name].call('setPostLike', { postId, isLiked: true });
    }
    for (const thread of post.threads ?? []) {
      let parentId = null;
      for (const [name, text] of thread) {
        const commentId = await addPostComment(accounts[name], postId, text, parentId);
        parentId ??= commentId;
      }
    }
  }
}
