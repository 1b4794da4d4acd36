import { registerRootComponent } from 'expo';
// First, so that it sees the address before the app changes it.
import './src/config/release';
import { App } from './App';

registerRootComponent(App);
