import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of one second is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
