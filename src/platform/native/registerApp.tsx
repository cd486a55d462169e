// Installs the runtime that Expo modules depend on, with TextDecoder, URL and structuredClone.
import 'expo';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import appManifest from '../../../app.json';
import { App } from '../../App';
import type { AppDependencies } from '../AppDependencies';

export function registerApp(dependencies: AppDependencies): void {
  function Root(): ReactElement {
    return <App dependencies={dependencies} />;
  }
  AppRegistry.registerComponent(appManifest.name, () => Root);
}
