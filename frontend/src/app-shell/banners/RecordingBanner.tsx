export function RecordingBanner() {
  return null;
}
