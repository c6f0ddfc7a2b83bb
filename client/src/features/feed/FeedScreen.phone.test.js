import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { backendApi } from '../../store/backendApi';
import { createFakeServices } from '../../testing/createFakeServices';
import { renderScreen } from '../../testing/renderScreen';
import { FeedScreen } from './FeedScreen';

function createPage(title) {
  const counts = { likeCount: 0, commentCount: 0, isLiked: false, isSaved: false };
  const post = { id: title, title, kind: 'tip', authorId: 'ben', createdAt: 1, places: [] };
  return {
    posts: [{ ...post, ...counts, cover: { key: 'cover' } }],
    authors: [{ id: 'ben', displayName: 'Ben' }],
    cursor: null,
  };
}

test('the feed refreshes by pulling, and shares a link through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const services = createFakeServices();
  services.backend.call.mockResolvedValueOnce(createPage('Tram'));
  const { session } = await renderScreen(FeedScreen, { services });
  await screen.findByText('Tram');
  expect(screen.queryByLabelText('Refresh')).toBeNull();

  services.backend.call.mockResolvedValueOnce(createPage('Ferry'));
  await act(() => screen.getByTestId('following-feed').props.refreshControl.props.onRefresh());
  await screen.findByText('Ferry');
  await act(async () => fireEvent.press(screen.getByLabelText('Share post')));
  expect(share).toHaveBeenCalledWith({ message: 'Ferry\nhttps://links.example.com/posts/Ferry' });

  // Ends the cache's expiry timers, which would keep Jest running.
  screen.unmount();
  session.store.dispatch(backendApi.util.resetApiState());
});
