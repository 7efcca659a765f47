/** The simulated rink's port, on the computer and, through `adb reverse`, on the device. */
export const RINK_PORT = 8090;
