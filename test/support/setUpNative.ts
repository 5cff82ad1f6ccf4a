import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./nativeModal'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-nitro-modules', () => ({}));
// FlashList renders rows only after it has measured a layout, which the test renderer lacks.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

beforeEach(() => jest.clearAllMocks());
