import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { api } from '../support/fakeApi';
import { currentRoute, goOffline, renderApp } from '../support/render';
import { POST } from './samples';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const phone = jest.mocked(ImagePicker);
const SOURCES = [
  ['Camera', phone.requestCameraPermissionsAsync, phone.launchCameraAsync],
  ['Library', phone.requestMediaLibraryPermissionsAsync, phone.launchImageLibraryAsync],
] as const;

const resize = jest.fn();
const saveAsync = jest.fn();
const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));
const draftPhotos = () => screen.queryAllByTestId('draft-photo');

function libraryGives(...uris: string[]) {
  phone.launchImageLibraryAsync.mockResolvedValue({
    assets: uris.map((uri) => ({ uri })),
  } as never);
}

async function compose(text = '') {
  await renderApp('community/new');
  fireEvent.changeText(await screen.findByTestId('post-text'), text);
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const [, ask, launch] of SOURCES) {
    ask.mockResolvedValue({ granted: true } as never);
    launch.mockResolvedValue({ assets: [{ uri: 'a.heic' }] } as never);
  }
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    const image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
    const editor = { resize, renderAsync: async () => image, release: jest.fn() };
    resize.mockReturnValue(editor);
    saveAsync.mockResolvedValue({ uri: `${uri}.jpg` });
    return editor as never;
  });
  api.answer('GET /posts', { items: [] });
  api.answer('POST /posts', POST);
  api.answer('POST /media', () => ({ url: `/media/${api.requests('POST /media').length}` }));
});

describe.each(SOURCES)('%s', (source, ask, launch) => {
  test('granted: the photo joins the draft as a JPEG within 2048 pixels', async () => {
    await compose();
    await press(source);
    await waitFor(() => expect(draftPhotos()).toHaveLength(1));
    expect(resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('denied: the screen explains and links to settings', async () => {
    ask.mockResolvedValue({ granted: false } as never);
    await compose();
    await press(source);
    await screen.findByText(
      source === 'Camera' ? /may not use the camera/ : /may not see your photos/,
    );
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(launch).not.toHaveBeenCalled();
  });

  test('failed: the screen says so, and a cancelled second try clears that', async () => {
    launch.mockRejectedValueOnce(new Error('Busy')).mockResolvedValue({ assets: null } as never);
    await compose();
    await press(source);
    await screen.findByText(/couldn’t get a photo/);
    await press(source);
    expect(screen.queryByText(/couldn’t get a photo/)).toBeNull();
    expect(draftPhotos()).toHaveLength(0);
  });
});

test('the picker is offered only the room that is left, and removing a photo makes more', async () => {
  await compose();
  await press('Camera');
  libraryGives('b', 'c', 'd');
  await press('Library');
  await waitFor(() => expect(draftPhotos()).toHaveLength(4));
  expect(phone.launchImageLibraryAsync.mock.lastCall?.[0]?.selectionLimit).toBe(3);
  expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
  await press('Remove photo 2');
  expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
});

test('a failed upload keeps the draft, and the retry sends only what is missing', async () => {
  libraryGives('a', 'b');
  api.answer('POST /media', () => {
    api.refuse('POST /media', 'unavailable');
    return { url: '/media/a' };
  });
  await compose('Grading day');
  await press('Library');
  await press('Publish');
  await screen.findByRole('button', { name: 'Try again' });
  expect(draftPhotos()).toHaveLength(2);

  api.answer('POST /media', { url: '/media/b' });
  await press('Try again');
  await waitFor(() => expect(currentRoute()?.name).toBe('Community'));
  expect(api.requests('POST /media')).toHaveLength(3);
  expect(api.requests('POST /posts')).toMatchObject([
    { body: { text: 'Grading day', photo_urls: ['/media/a', '/media/b'] } },
  ]);
});

test('photos that the server has swept meanwhile are uploaded again', async () => {
  api.refuse('POST /posts', 'foreign_photo');
  await compose();
  await press('Camera');
  await press('Publish');
  await press('Try again');
  await waitFor(() => expect(api.requests('POST /posts')).toHaveLength(2));
  expect(api.requests('POST /posts')[1]?.body.photo_urls).toEqual(['/media/2']);
});

test('offline, publishing is disabled with a notice', async () => {
  await compose('Grading day');
  await screen.findByText('11/1000 characters');
  await goOffline();
  expect(screen.getByText(/Your draft stays here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a text over the limit is kept and not sent', async () => {
  await compose('a'.repeat(1001));
  await press('Publish');
  await screen.findByText(/too long/);
  expect(screen.getByTestId('post-text')).toHaveDisplayValue('a'.repeat(1001));
  expect(api.requests('POST /posts')).toEqual([]);
});

test('leaving with a draft asks first', async () => {
  await compose('Grading day');
  await press('Back');
  expect(currentRoute()?.name).toBe('Compose');
});
