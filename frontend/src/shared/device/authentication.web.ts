import { deviceSecrets } from '@/shared/secrets/deviceSecrets';

import type { DeviceAuthentication } from './authenticationTypes';

const CREDENTIAL_KEY = 'lock.credential';
const ES256 = -7;
const RS256 = -257;
const FLAGS_OFFSET = 32;
const USER_VERIFIED = 0x04;

const newChallenge = () => crypto.getRandomValues(new Uint8Array(32));

/** Each of these resolves to the authenticator's data. */
async function createCredential(appName: string) {
  const credential = (await navigator.credentials.create({
    publicKey: {
      challenge: newChallenge(),
      rp: { name: appName },
      // With a fixed id, a new credential replaces the last in the device's list.
      user: { id: Uint8Array.of(1), name: appName, displayName: appName },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({
        type: 'public-key',
        alg,
      })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
        residentKey: 'discouraged',
      },
    },
  })) as PublicKeyCredential;
  const id = [...new Uint8Array(credential.rawId)];
  await deviceSecrets.set(CREDENTIAL_KEY, JSON.stringify(id));
  const response = credential.response as AuthenticatorAttestationResponse;
  return response.getAuthenticatorData();
}

async function assertCredential(storedId: string) {
  try {
    const id = Uint8Array.from(JSON.parse(storedId));
    const credential = (await navigator.credentials.get({
      publicKey: {
        challenge: newChallenge(),
        allowCredentials: [
          { type: 'public-key', id, transports: ['internal'] },
        ],
        userVerification: 'required',
      },
    })) as PublicKeyCredential;
    const response = credential.response as AuthenticatorAssertionResponse;
    return response.authenticatorData;
  } catch (error) {
    // A deleted credential looks like a refusal, and would lock the user out
    // for good. The next try makes a new one, which takes the same check.
    await deviceSecrets.remove(CREDENTIAL_KEY);
    throw error;
  }
}

export const deviceAuthentication: DeviceAuthentication = {
  // A page served over plain HTTP has no WebAuthn.
  hasPasscode: async () =>
    'PublicKeyCredential' in window &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  async confirmUser({ appName }) {
    const storedId = await deviceSecrets.get(CREDENTIAL_KEY);
    const data = await (storedId
      ? assertCredential(storedId)
      : createCredential(appName));
    const flags = new Uint8Array(data)[FLAGS_OFFSET];
    return flags & USER_VERIFIED ? 'confirmed' : 'failed';
  },
};
