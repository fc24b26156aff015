import '../../global.css';
import '@/shared/i18n/instance';
import './backgroundTasks';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';

void preventAutoHideAsync();
registerRootComponent(App);
