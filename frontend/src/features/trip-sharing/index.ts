export { CopyScreen } from './ui/CopyScreen';
export { JoinScreen } from './ui/JoinScreen';
export { MemberScreen } from './ui/MemberScreen';
export { OwnerScreen } from './ui/OwnerScreen';
