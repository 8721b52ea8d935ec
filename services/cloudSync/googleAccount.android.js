import {GoogleSignin} from '@react-native-google-signin/google-signin';

import {CloudSyncError} from '../../logic/sync/CloudSyncError';
import {isTokenRejected} from './driveErrors';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

function getConfiguredClient() {
  GoogleSignin.configure({scopes: [APP_DATA_SCOPE]});
  return GoogleSignin;
}

/** Contacts Google only after the user has connected an account. */
export async function getAccount() {
  if (!GoogleSignin.hasPreviousSignIn()) {
    return null;
  }
  const {data} = await getConfiguredClient().signInSilently();
  return data?.scopes.includes(APP_DATA_SCOPE)
    ? {id: data.user.id, name: data.user.email}
    : null;
}

export async function disconnectAccount() {
  await getConfiguredClient().signOut();
}

/** Also resolves if the user cancels. */
export async function connectAccount() {
  await GoogleSignin.hasPlayServices();
  // While an account is remembered, signIn shows neither the chooser nor the consent.
  await disconnectAccount();
  await GoogleSignin.signIn();
}

async function getAccessToken() {
  try {
    const {accessToken} = await GoogleSignin.getTokens();
    return accessToken;
  } catch (error) {
    // After consent is revoked, each getTokens call opens a consent screen. The
    // library gives a refusal no code of its own.
    if (error.message.includes('user-rejected')) {
      await disconnectAccount();
      throw new CloudSyncError('signedOut', error);
    }
    throw error;
  }
}

/** Repeats `sendRequest(accessToken)` once with a new token after a 401. */
export async function sendAuthorized(sendRequest) {
  const accessToken = await getAccessToken();
  try {
    return await sendRequest(accessToken);
  } catch (error) {
    if (!isTokenRejected(error)) {
      throw error;
    }
    await GoogleSignin.clearCachedAccessToken(accessToken);
    return sendRequest(await getAccessToken());
  }
}
