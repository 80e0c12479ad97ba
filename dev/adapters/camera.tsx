import jsQR from 'jsqr';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import type { CameraAdapter, QrScannerProps } from '@/device/adapters';
import type { PermissionState } from '@/domain/alertChannels';

const SCAN_INTERVAL_MS = 250;

let permission: PermissionState = 'undetermined';

function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeCameraStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = width > 0 ? new OffscreenCanvas(width, height).getContext('2d') : null;
  if (!context) return undefined;
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

function QrScanner({ onScan, onError }: QrScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const scanFrame = useEffectEvent(() => {
    const text = videoRef.current && decodeFrame(videoRef.current);
    if (text) onScan(text);
  });

  useEffect(() => {
    const opening = openCameraStream();
    opening.then((stream) => {
      if (videoRef.current) videoRef.current.srcObject = stream;
    }, reportError);
    const timer = setInterval(scanFrame, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      opening.then(closeCameraStream, reportError);
    };
  }, []);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const browserCamera: CameraAdapter = {
  getPermission: async () => permission,

  async requestPermission() {
    try {
      closeCameraStream(await openCameraStream());
      permission = 'granted';
    } catch {
      permission = 'denied';
    }
    return permission;
  },

  QrScanner,
};
