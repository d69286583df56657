import { handlerBackend } from '../support/backends';
import { testObjectStoreContract } from '../support/objectStoreContract';

testObjectStoreContract(handlerBackend.objectStore);
