import { registerRootComponent } from 'expo';
import { createDevApp } from './app/createDevApp';

registerRootComponent(createDevApp(globalThis.roamfoldLaunchOptions));
