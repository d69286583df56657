import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Dependencies as AuthOptions } from 'firebase/auth';

export const getNativeAuthOptions = (): AuthOptions => ({ persistence: getReactNativePersistence(AsyncStorage) });
