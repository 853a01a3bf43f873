import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/App';
import { createNativeBilling } from '@/native/nativeBilling';
import { nativeInputs } from '@/native/nativeInputs';
import { createNativeServices } from '@/native/nativeServices';

const services = createNativeServices(createNativeBilling());

preventAutoHideAsync().catch(services.reportError);
registerRootComponent(() => <App services={services} inputs={nativeInputs} />);
