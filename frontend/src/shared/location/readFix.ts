import type { Position } from '@camper/domain/geo';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';

export async function readFix(): Promise<Position> {
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    // Google's own dialog would otherwise ask to share more location data.
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lon: coords.longitude };
}
