export { type SyncCommand, useSyncCommand } from './model/useSyncCommand';
export { useRecordName } from './model/useRecordName';
export { useSyncSummary } from './model/useSyncSummary';
export { CodeEntry } from './ui/CodeEntry';
export { ProblemNotice } from './ui/ProblemNotice';
export { SecretCode } from './ui/SecretCode';
export { useProblemMessage } from './model/useProblemMessage';
