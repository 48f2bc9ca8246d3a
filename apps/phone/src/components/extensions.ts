import type { Peer } from '@nearside/link';
import type { FeatureId } from '@nearside/protocol';
import type { ComponentType } from 'react';
import { ReaderDisclosure } from './a11y/ReaderDisclosure';
import { ReadingBanner } from './a11y/ReadingBanner';
import { SendClipboardAction } from './clipboard/SendClipboardAction';
import { IncomingFileSheet } from './files/IncomingFileSheet';
import { SendFilesAction } from './files/SendFilesAction';
import { ShareSheet } from './files/ShareSheet';
import { IncomingLinkSheet } from './links/IncomingLinkSheet';
import { ExcludedAppsRow } from './notifications/ExcludedAppsRow';
import { PartialAccessBanner } from './photos/PartialAccessBanner';
import { RingingSheet } from './ring/RingingSheet';
import { ScreenConsentSheet } from './screen/ScreenConsentSheet';
import { AppsDisclosure, ScreenDisclosure } from './screen/ScreenDisclosures';
import { SharingBanner } from './screen/SharingBanner';

export interface QuickActionProps {
  /** The computer that Home shows. */
  peer: Peer;
}

export interface DisclosureProps {
  peer: Peer;
  /** Turns the toggle on and closes the sheet. */
  onAccept(): void;
  /** Closes the sheet and leaves the toggle off. */
  onClose(): void;
}

/** Mounted above every screen. Each renders a `Sheet` or null. */
export const ROOT_OVERLAYS: ComponentType[] = [
  IncomingLinkSheet,
  ScreenConsentSheet,
  ShareSheet,
  IncomingFileSheet,
  RingingSheet,
];

/** Sessions in progress, shown on Home above the computer's card. Each renders a `Banner` or null. */
export const HOME_BANNERS: ComponentType[] = [ReadingBanner, SharingBanner];

/** Lasting conditions, shown on Home below the quick actions. Each renders a `Banner` or null. */
export const HOME_NOTICES: ComponentType[] = [PartialAccessBanner];

/** Shown on Home below the computer's card. Each renders a `QuickAction` or null. */
export const QUICK_ACTIONS: ComponentType<QuickActionProps>[] = [
  SendFilesAction,
  SendClipboardAction,
];

/** Shown in the Sharing section of Settings. Each renders a `Row` or `SwitchRow`. */
export const SETTINGS_ROWS: ComponentType[] = [ExcludedAppsRow];

/** The `Sheet` that the user must accept before a feature's toggle turns on. */
export const TOGGLE_DISCLOSURES: Partial<Record<FeatureId, ComponentType<DisclosureProps>>> = {
  apps: AppsDisclosure,
  screen: ScreenDisclosure,
  a11y: ReaderDisclosure,
};
