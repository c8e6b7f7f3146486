import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Face ID is left out: it needs its string only when it is used, which expo-secure-store does on request. */
const PROTECTED_APIS = {
  NSAppleMusicUsageDescription: /MPMediaLibrary|MPMediaQuery/,
  NSBluetoothAlwaysUsageDescription: /CBCentralManager|CBPeripheralManager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSHealthShareUsageDescription: /HKHealthStore/,
  NSHealthUpdateUsageDescription: /HKHealthStore/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /AVAudioRecorder|requestRecordPermission/,
  NSMotionUsageDescription: /CMMotionManager|CMMotionActivityManager|CMPedometer/,
  NSPhotoLibraryAddUsageDescription: /PHAssetChangeRequest|SavedPhotosAlbum/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary|PHAsset|PHImageManager/,
  NSSpeechRecognitionUsageDescription: /SFSpeechRecognizer/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

/** The Info.plist keys that App Store Connect may ask for, given the iOS source in these folders. */
export function purposesNeededBy(folders: string[]): string[] {
  const sources = folders.flatMap((folder) =>
    (readdirSync(folder, { recursive: true }) as string[])
      .filter((file) => /\.(swift|mm?)$/.test(file))
      .map((file) => readFileSync(join(folder, file), 'utf8')),
  );
  return Object.keys(PROTECTED_APIS).filter((key) =>
    sources.some((source) => PROTECTED_APIS[key].test(source)),
  );
}
