import AsyncStorage from '@react-native-async-storage/async-storage';
import { UNIT_SYSTEMS, type Units } from '@/lib/units';
import { userKey } from '@/lib/userKey';

export async function loadUnits(userId: string): Promise<Units | undefined> {
  const stored = await AsyncStorage.getItem(userKey(userId, 'units'));
  return UNIT_SYSTEMS.find((units) => units === stored);
}

export function saveUnits(userId: string, units: Units): Promise<void> {
  return AsyncStorage.setItem(userKey(userId, 'units'), units);
}
