jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Animations, the sync worker and cached calls all leave timers behind.
jest.useFakeTimers();
