import type { FeatureId } from '@nearside/protocol';
import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';

/** A component that takes these is remounted when the user selects another phone. */
export interface PhoneProps {
  pairingId: string;
}

export interface FeatureTab {
  /** The first segment of the tab's address. */
  id: string;
  label: string;
  icon: IconType;
  /** Tabs are sorted by it, and their shortcuts follow that order. */
  order: number;
  /** Create it with `lazy`. It renders in a full-height flex column. */
  Component: ComponentType<PhoneProps>;
  /** Route parameters that the tab gets back when the user returns to it. */
  restoredParams?: string[];
  /** Rendered after the label, usually a `CountBadge`. */
  Badge?: ComponentType<PhoneProps>;
}

export interface SidebarSection {
  /** Sections are sorted by it, below the phone card. */
  order: number;
  /** Rendered as a child of the sidebar's flex column. */
  Component: ComponentType<PhoneProps>;
}

export interface FeatureWindow {
  /** The window's address is `/window/<id>`. */
  id: string;
  title: string;
  Component: ComponentType<PhoneProps>;
}

export interface SearchResult {
  /** Unique within its source. */
  id: string;
  title: string;
  subtitle?: string;
  /** Without an icon or image, the row shows the initials of `title`. */
  icon?: IconType;
  imageUrl?: string | null;
  imageShape?: 'circle' | 'square';
  onSelect(): unknown;
}

export interface SearchSource {
  /** The heading of its results, such as "Conversations". */
  label: string;
  /** The source is skipped while this feature is refused, unless the phone is only offline. */
  feature: FeatureId;
  /** `query` is trimmed and not empty. The search box shows the first few results. */
  search(query: string, context: PhoneProps & { signal: AbortSignal }): Promise<SearchResult[]>;
}

/** An action that the search box lists. */
export interface Command {
  label: string;
  icon: IconType;
  /** A tinykeys binding that runs the command from every page. */
  shortcut?: string;
  /** A rejection is shown as an error toast. */
  run(context: PhoneProps): unknown;
}

/** What one feature adds to the shell. */
export interface FeatureUi {
  id: string;
  tab?: FeatureTab;
  sidebarSection?: SidebarSection;
  /** Status items in a wrapping row of the phone card. */
  PhoneDetails?: ComponentType<PhoneProps>;
  /** `PhoneAction` buttons in the last row of the phone card. */
  PhoneActions?: ComponentType<PhoneProps>;
  /** Mounted on every page for the selected phone. */
  Overlay?: ComponentType<PhoneProps>;
  windows?: FeatureWindow[];
  /** A `SettingsGroup` for the selected phone. */
  SettingsSection?: ComponentType<PhoneProps>;
  searchSources?: SearchSource[];
  commands?: Command[];
  /** Keys that the feature handles itself, for the list of shortcuts. */
  shortcuts?: { keys: string; label: string }[];
}
