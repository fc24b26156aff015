import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParams } from './useAppNavigation';

/** For what lies outside any screen: banners and notifications. */
export const navigationRef = createNavigationContainerRef<RootParams>();
