function serverUrlFrom(address) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = address;
  return jest.requireActual('./server-url').serverUrl;
}

test('a slash at the end of the address is dropped', () => {
  expect(serverUrlFrom('https://duckrow.example/')).toBe('https://duckrow.example');
});

test('a build without an address says which setting it lacks', () => {
  expect(() => serverUrlFrom('')).toThrow('EXPO_PUBLIC_API_URL');
});
