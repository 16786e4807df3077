import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from './types';

export const Stack = createNativeStackNavigator<RootStackParams>();
