import { registerRootComponent } from 'expo';

import App from '@/App';
import { createFirebase, getConfiguredFirebaseOptions } from '@/services/createFirebase';

import './page.css';
import { getBrowserAuthOptions } from './services/browserAuthOptions';
import { createBrowserServices } from './services/createBrowserServices';

const firebase = createFirebase({ options: getConfiguredFirebaseOptions(), authOptions: getBrowserAuthOptions() });
const services = createBrowserServices({ firebase, deviceClass: 'web' });

registerRootComponent(() => <App services={services} />);
