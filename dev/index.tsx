import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevelopmentRoot } from './DevelopmentRoot';

registerRootComponent(DevelopmentRoot);
