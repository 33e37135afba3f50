const loadInRelease = apiUrl => {
  jest.resetModules();
  jest.doMock('../../app.json', () => ({ apiUrl }));
  global.__DEV__ = false;
  try {
    return require('./settings').apiUrl;
  } finally {
    global.__DEV__ = true;
  }
};

test('a release build takes an HTTPS address only', () => {
  expect(loadInRelease('https://homes.example')).toBe('https://homes.example');
  expect(() => loadInRelease('http://homes.example')).toThrow('https://');
});
