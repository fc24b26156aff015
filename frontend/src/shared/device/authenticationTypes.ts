export type Confirmation = 'confirmed' | 'cancelled' | 'failed';

export interface PromptTexts {
  appName: string;
  message: string;
  cancel: string;
}

/** The device's own check of who is holding it. */
export interface DeviceAuthentication {
  hasPasscode(): Promise<boolean>;
  confirmUser(texts: PromptTexts): Promise<Confirmation>;
}
