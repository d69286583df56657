import { closeBrowser } from './devices';

afterEach(closeBrowser);
