import type { Capabilities, User } from '@/contract/api.gen';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface AlertChannels {
  push: 'working' | 'unavailable' | 'disabled' | 'needsPermission' | 'unregistered';
  sms: 'working' | 'unavailable' | 'disabled' | 'needsPhone';
}

interface DevicePushState {
  permission: PermissionState;
  hasRegistrationFailed: boolean;
}

/** Whether an alert would arrive on each channel, or else the first thing that prevents it. */
export function getAlertChannels(
  user: User,
  capabilities: Capabilities,
  device: DevicePushState,
): AlertChannels {
  return { push: getPushState(user, capabilities, device), sms: getSmsState(user, capabilities) };
}

function getPushState(
  user: User,
  capabilities: Capabilities,
  device: DevicePushState,
): AlertChannels['push'] {
  if (!capabilities.pushAvailable) return 'unavailable';
  if (!user.pushEnabled) return 'disabled';
  if (device.permission !== 'granted') return 'needsPermission';
  return device.hasRegistrationFailed ? 'unregistered' : 'working';
}

function getSmsState(user: User, capabilities: Capabilities): AlertChannels['sms'] {
  if (!capabilities.smsAvailable) return 'unavailable';
  if (!user.smsEnabled) return 'disabled';
  return user.phoneVerified ? 'working' : 'needsPhone';
}
