import { stopAllPhones } from './phone';

// The fake device imports these for its map and date picker, which no test here renders.
jest.mock('react-native', () => ({}));

afterEach(stopAllPhones);
