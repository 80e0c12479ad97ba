import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { DeviceRegistration } from '@/contract/api.gen';
import type { PermissionState } from '@/domain/alertChannels';
import type { Paper } from '@/domain/paper';
import type { MapPoint } from '@/domain/scans';

/** The device features that need native code. Each entry point supplies its own implementations. */
export interface DeviceAdapters {
  secureStorage: SecureStorageAdapter;
  files: FileAdapter;
  sharing: SharingAdapter;
  notifications: NotificationAdapter;
  camera: CameraAdapter;
  printHtml: (html: string, paper: Paper) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Resolves to an ID token, or to null if the user cancels. Null in a build without a client id. */
  requestGoogleIdToken: (() => Promise<string | null>) | null;
  /** Null in a build without a Maps key. */
  LocationMap: ComponentType<LocationMapProps> | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

export interface SecureStorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

/** Paths are relative to the document directory, whose location can change between launches. */
export interface FileAdapter {
  getSizeBytes: (uri: string) => Promise<number>;
  /** Null if the file does not exist. */
  getUri: (path: string) => Promise<string | null>;
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Leaves nothing at path unless the download completes. */
  downloadFile: (source: RemoteSource, path: string) => Promise<void>;
  readBase64: (uri: string) => Promise<string>;
  writeBase64: (path: string, content: string) => Promise<void>;
  /** The value that this platform's FormData takes for a file. */
  buildUploadPart: (path: string) => Promise<Blob>;
  deleteDirectory: (path: string) => Promise<void>;
}

export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}

export interface SharingAdapter {
  shareFile: (path: string, mime: string) => Promise<void>;
  viewFile: (path: string, mime: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

interface PermissionAdapter {
  /** "undetermined" whenever the system would still show its prompt. */
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  route: string;
  time: number;
}

export interface NotificationAdapter extends PermissionAdapter {
  getPushToken: () => Promise<DeviceRegistration>;
  listScheduledIds: () => Promise<string[]>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Reports the route of each tapped notification, the one that launched the app included. */
  subscribeToTaps: (listener: (route: string) => void) => () => void;
}

export interface QrScannerProps {
  /** May fire many times for one code. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface CameraAdapter extends PermissionAdapter {
  QrScanner: ComponentType<QrScannerProps>;
}

export interface LocationMapProps {
  points: MapPoint[];
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** In the mode's format of LOCAL_FORMATS, or empty. */
  value: string;
  maximumDate?: string;
  onChange: (value: string) => void;
}
