// Every warning is printed and fails its test, but for this one from react-native-draggable-flatlist.
const KNOWN = /^InteractionManager has been deprecated/;

const spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => {
  const messages = spies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)));
  spies.forEach((spy) => spy.mockClear());
  expect(messages.filter((message) => !KNOWN.test(message))).toEqual([]);
});
