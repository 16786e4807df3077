import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { installFakeWebSocket } from './FakeWebSocket';

// A first render loads its modules lazily, which outlasts the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
beforeEach(installFakeWebSocket);
