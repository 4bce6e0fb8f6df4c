import type { PermissionStatus } from '../../src/services/deviceServices';
import type { PhoneStore } from './phoneStore';

/** Like a phone, prompts only while the permission is undetermined. */
export async function requestFakePermission(
  phoneStore: PhoneStore,
  key: 'cameraPermission' | 'notificationPermission',
): Promise<PermissionStatus> {
  const state = phoneStore.getState();
  if (state[key] !== 'undetermined') {
    return state[key];
  }
  if (state.permissionResponse === null) {
    return new Promise(() => {});
  }
  phoneStore.updateState({ [key]: state.permissionResponse });
  return state.permissionResponse;
}
