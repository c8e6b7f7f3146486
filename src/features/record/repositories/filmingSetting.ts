import AsyncStorage from '@react-native-async-storage/async-storage';
import { userKey } from '@/lib/userKey';
import { filmingChoices, type FilmingChoices } from '../rules/filmingChoices';

export async function loadFilmingChoices(userId: string): Promise<FilmingChoices> {
  const stored = await AsyncStorage.getItem(userKey(userId, 'filming'));
  return filmingChoices.parse(JSON.parse(stored ?? '{}'));
}

export function saveFilmingChoices(userId: string, choices: FilmingChoices): Promise<void> {
  return AsyncStorage.setItem(userKey(userId, 'filming'), JSON.stringify(choices));
}
