export function startRecorder(): () => void {
  return () => {};
}
