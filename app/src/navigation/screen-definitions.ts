import type { PathConfig } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RootRoutes, RouteProps } from '../routes/root-routes';

/** One definition for each route in `Routes`. */
export type ScreenDefinitions<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: {
    /** Called when the screen first opens, so that startup does not evaluate its module. */
    getComponent: () => ComponentType<RouteProps<Name>>;
    /** The deep link. Its parameters are unvalidated input. */
    link?: string | Pick<PathConfig<object>, 'path' | 'parse' | 'stringify'>;
    options?: NativeStackNavigationOptions;
  };
};
