import type { Ref } from 'react';

export interface FrameHandle {
  post(text: string): void;
}

export interface MapFrameProps {
  ref: Ref<FrameHandle>;
  html: string;
  title: string;
  isInteractive: boolean;
  onMessage(text: string): void;
}
