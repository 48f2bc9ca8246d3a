import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Makes `Animated` jump to its end values, so that no frame of a toast renders outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// expo-router's test utilities install Reanimated's mock, which lacks what the bottom sheet needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Jest lays nothing out, and FlashList renders no item without these measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 360, height: 780 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

configure({ asyncUtilTimeout: 10_000 });

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
