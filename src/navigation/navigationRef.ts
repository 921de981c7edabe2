import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** The root navigator, for code outside the React tree. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
