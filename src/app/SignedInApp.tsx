import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { APP_SCHEME } from '../config';
import {
  installedFeatures,
  navigationRef,
  openAwaitedScreen,
  pathShowing,
  readAccountLink,
  stateAt,
} from '../services/navigation';
import { useCompany } from '../services/session';
import { colors } from '../theme';
import { CrashBoundary } from './CrashBoundary';
import { AppFrame } from './navigation/AppFrame';
import { RootStack } from './navigation/RootStack';

const linking: LinkingOptions<ParamListBase> = {
  prefixes: [APP_SCHEME],
  filter: url => !readAccountLink(url),
  getStateFromPath: stateAt,
  getPathFromState: pathShowing,
};

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
  },
};

export function SignedInApp(): ReactElement {
  const company = useCompany();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onReady={openAwaitedScreen}
      documentTitle={{
        formatter: options =>
          [options?.title, company.name].filter(Boolean).join(' · '),
      }}
    >
      <AppFrame>
        <RootStack />
      </AppFrame>
      {installedFeatures().map(
        ({ Background }, at) =>
          Background && (
            <CrashBoundary key={at} silent>
              <Background />
            </CrashBoundary>
          ),
      )}
    </NavigationContainer>
  );
}
