export * from './ContactCombobox';
export * from './people';
export * from './PersonAvatar';
