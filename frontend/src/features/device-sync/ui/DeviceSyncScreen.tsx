import type { ReactNode } from 'react';

import { ScreenFrame } from '@/shared/ui/ScreenFrame';

import { DeviceList, type DeviceListProps } from './DeviceList';
import {
  DeviceSyncSwitch,
  type DeviceSyncSwitchProps,
} from './DeviceSyncSwitch';
import { Linking, type LinkingProps } from './Linking';
import { RefusedList, type RefusedListProps } from './RefusedList';
import { RejoinPrompt, type RejoinPromptProps } from './RejoinPrompt';
import { ServerAddress, type ServerAddressProps } from './ServerAddress';
import { SyncState, type SyncStateProps } from './SyncState';

interface DeviceSyncScreenProps
  extends
    DeviceSyncSwitchProps,
    SyncStateProps,
    RefusedListProps,
    RejoinPromptProps,
    LinkingProps,
    DeviceListProps,
    ServerAddressProps {
  header: ReactNode;
}

export function DeviceSyncScreen(props: DeviceSyncScreenProps) {
  const { deviceSync, isInUse, needsRejoin, serverUrl } = props.status;
  return (
    <ScreenFrame scroll header={props.header} testID="device-sync">
      {needsRejoin && <RejoinPrompt {...props} />}
      <DeviceSyncSwitch {...props} testID="device-sync-switch" />
      {isInUse && <SyncState {...props} />}
      <RefusedList {...props} />
      {serverUrl && <Linking {...props} />}
      {deviceSync && !needsRejoin && <DeviceList {...props} />}
      <ServerAddress {...props} />
    </ScreenFrame>
  );
}
