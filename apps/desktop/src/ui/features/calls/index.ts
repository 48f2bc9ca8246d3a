import { lazy } from 'react';
import { IoCall, IoCallOutline, IoKeypadOutline } from 'react-icons/io5';
import { type FeatureUi, navigate, type SearchSource } from '../../app';
import { createPeopleSearch, describeNumber } from '../contacts/people';
import { ANSWER_SHORTCUT, END_SHORTCUT, placeCall } from './call-actions';
import { CallOverlay } from './CallOverlay';
import { MissedBadge } from './MissedBadge';
import { OngoingCalls } from './OngoingCalls';

const RESULT_COUNT = 3;

const callSource: SearchSource = {
  label: 'Call',
  feature: 'calls',
  search: createPeopleSearch(RESULT_COUNT, (person, pairingId) => ({
    title: `Call ${person.displayName}`,
    subtitle: person.isContact ? describeNumber(person) : undefined,
    icon: IoCall,
    onSelect: () => placeCall(pairingId, person.address),
  })),
};

export const callsUi: FeatureUi = {
  id: 'calls',
  tab: {
    id: 'calls',
    label: 'Calls',
    icon: IoCallOutline,
    order: 20,
    Badge: MissedBadge,
    Component: lazy(async () => ({ default: (await import('./CallsTab')).CallsTab })),
  },
  Overlay: CallOverlay,
  sidebarSection: { order: 30, Component: OngoingCalls },
  searchSources: [callSource],
  commands: [
    {
      label: 'Dial a number',
      icon: IoKeypadOutline,
      shortcut: '$mod+KeyD',
      run: () => navigate('calls', { dial: '1' }),
    },
  ],
  shortcuts: [
    { keys: ANSWER_SHORTCUT, label: 'Answer the call' },
    { keys: END_SHORTCUT, label: 'Decline or end the call' },
  ],
};
