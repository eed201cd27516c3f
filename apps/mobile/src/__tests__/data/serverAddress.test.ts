function addressOf(setting, { release }) {
  const build = jest.replaceProperty(globalThis as any, '__DEV__', !release);
  process.env.EXPO_PUBLIC_API_URL = setting;
  jest.resetModules();
  try {
    return jest.requireActual('@configs/serverAddress').SERVER_ADDRESS;
  } finally {
    build.restore();
  }
}

test('a release build takes an https address, however it ends', () => {
  expect(addressOf(' https://club.test/ ', { release: true })).toBe('https://club.test');
});

test('only a development build takes http', () => {
  expect(addressOf('http://club.test:3000', { release: false })).toBe('http://club.test:3000');
  expect(() => addressOf('http://club.test:3000', { release: true })).toThrow(/https/);
});

test('a missing address is named', () => {
  expect(() => addressOf('', { release: false })).toThrow(/EXPO_PUBLIC_API_URL/);
});
