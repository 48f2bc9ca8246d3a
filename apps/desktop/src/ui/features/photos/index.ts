import { lazy } from 'react';
import { IoImagesOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app/feature-ui';

export const photosUi: FeatureUi = {
  id: 'photos',
  tab: {
    id: 'photos',
    label: 'Photos',
    icon: IoImagesOutline,
    order: 30,
    Component: lazy(async () => ({ default: (await import('./PhotosTab')).PhotosTab })),
  },
  shortcuts: [
    { keys: 'Space', label: 'Select the photo' },
    { keys: '$mod+KeyA', label: 'Select all photos' },
    { keys: '$mod+KeyS', label: 'Save the photos' },
    { keys: '$mod+KeyC', label: 'Copy the photos' },
    { keys: 'KeyE', label: 'Edit the open photo' },
  ],
};
