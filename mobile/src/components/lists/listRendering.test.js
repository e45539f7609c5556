import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AMENITY } from '../../../test/bookingFixtures';
import { buildPage } from '../../../test/fakeBackend';
import { renderIdleApp } from '../../../test/idleApp';
import { buildListing } from '../../../test/listingFixtures';
import { buildPost } from '../../../test/postFixtures';
import { buildRequest } from '../../../test/requestFixtures';
import { buildUpdate } from '../../../test/updateFixtures';
import { PagedList } from './PagedList';

// The real component, wrapped so that its renders can be counted.
jest.mock('./PagedList', () => {
  const actualModule = jest.requireActual('./PagedList');
  return { ...actualModule, PagedList: jest.fn(actualModule.PagedList) };
});

const PHOTO_URL = '/uploads/photo-1';
const THUMBNAIL_URL = '/uploads/photo-1/thumbnail';
const PHOTO_FIELDS = {
  imageUrl: PHOTO_URL,
  imageUrls: [PHOTO_URL],
  photoUrl: PHOTO_URL,
  photoUrls: [PHOTO_URL],
  thumbnailUrl: THUMBNAIL_URL,
  thumbnailUrls: [THUMBNAIL_URL],
};
const PARCEL = { id: 'package-1', carrier: 'UPS', status: 'waiting', createdAt: new Date() };

it.each([
  ['/posts', buildPost(), 'Tabs', { screen: 'Community' }],
  ['/listings', buildListing(), 'Tabs', { screen: 'Marketplace' }],
  ['/requests', buildRequest(), 'Tabs', { screen: 'Services' }],
  ['/amenities', AMENITY, 'Tabs', { screen: 'Services', params: { screen: 'Amenities' } }],
  ['/updates', buildUpdate(), 'Updates', {}],
  ['/packages', PARCEL, 'Packages', {}],
])('loads only thumbnails in the list of %s', async (path, item, screenName, params) => {
  const routes = { [`GET ${path}`]: buildPage([{ ...item, ...PHOTO_FIELDS }]) };

  const { backend } = await renderIdleApp({ screenName, params, routes });

  const imageUris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  expect(imageUris).toEqual([`${backend.url}${THUMBNAIL_URL}`]);
});

it('does not re-render a list for a keystroke in its search field', async () => {
  const routes = { 'GET /listings': buildPage([buildListing()]) };
  await renderIdleApp({ screenName: 'Tabs', params: { screen: 'Marketplace' }, routes });
  PagedList.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search listings'), 'chair');

  expect(PagedList).not.toHaveBeenCalled();
});
