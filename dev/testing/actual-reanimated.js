// scrollTo needs a native scroll view.
module.exports = {
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  scrollTo: jest.fn(),
}
