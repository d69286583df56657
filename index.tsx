import { registerRootComponent } from 'expo';

import App from '@/App';
import { createFirebase, getConfiguredFirebaseOptions } from '@/services/createFirebase';
import { createNativeServices } from '@/services/native/createNativeServices';
import { getNativeAuthOptions } from '@/services/native/nativeAuthOptions';

const services = createNativeServices(
    createFirebase({ options: getConfiguredFirebaseOptions(), authOptions: getNativeAuthOptions() }),
);

registerRootComponent(() => <App services={services} />);
