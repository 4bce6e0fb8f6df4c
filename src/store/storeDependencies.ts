import type { Credentials, DeviceServices } from '../services/deviceServices';

/** The `extra` argument of thunks, listeners and the base query. */
export interface StoreDependencies {
  services: DeviceServices;
  /** Null in the store of the sign-in screens. */
  credentials: Credentials | null;
}
