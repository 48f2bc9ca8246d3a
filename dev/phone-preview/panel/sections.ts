import type { ComponentType } from 'react';
import { CameraSection } from './CameraSection';
import type { SectionProps } from './controls';
import { DeviceSection } from './DeviceSection';
import { NetworkSection } from './NetworkSection';
import { PermissionsSection } from './PermissionsSection';
import { ShadeSection } from './ShadeSection';
import { MessagesSection } from './MessagesSection';
import { FilePickerOverlay, FilesSection } from './FilesSection';
import { SystemOverlay } from './SystemOverlay';
import { CaptureConsentOverlay, ScreenSection } from './ScreenSection';
import { MediaSection } from './MediaSection';
import { NotificationsSection } from './NotificationsSection';
import { PhotosSection } from './PhotosSection';
import { BatterySection } from './BatterySection';
import { RingerSection } from './RingerSection';
import { ReaderSection } from './ReaderSection';
import { ClipboardSection } from './ClipboardSection';
import { CallsSection } from './CallsSection';

/** The panel's sections, in the order shown. */
export const SECTIONS: ComponentType<SectionProps>[] = [
  CameraSection,
  NetworkSection,
  MessagesSection,
  CallsSection,
  NotificationsSection,
  MediaSection,
  PhotosSection,
  FilesSection,
  ClipboardSection,
  ScreenSection,
  ReaderSection,
  RingerSection,
  BatterySection,
  DeviceSection,
  ShadeSection,
  PermissionsSection,
];

/** What Android draws over the app, from bottom to top. Each renders null while it is closed. */
export const OVERLAYS: ComponentType<SectionProps>[] = [
  FilePickerOverlay,
  CaptureConsentOverlay,
  SystemOverlay,
];
