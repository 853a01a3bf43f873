// Stand-ins for the libraries whose rendering depends on native layout or gestures. The browser
// tests cover opening and closing the sheet, swiping and list virtualization.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }) =>
      children,
);
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// The router's testing library replaces Reanimated with a mock that lacks some of its exports.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
