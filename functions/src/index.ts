import { initializeApp } from 'firebase-admin/app';
import { onDocumentDeleted } from 'firebase-functions/v2/firestore';
import { defineCallable, FUNCTION_OPTIONS } from './callable';
import { deleteUserData } from './deletion';
import { storeFeedback } from './feedback';
import { claimOffer, deleteOfferUser, openOffer } from './offers';
import { registerMember } from './registration';
import { revokeRoom } from './revocation';
import { readSupportedModels } from './supported-models';

initializeApp();

export const openPairingOffer = defineCallable('openPairingOffer', openOffer);
export const claimPairingOffer = defineCallable('claimPairingOffer', claimOffer);
export const pairCustomToken = defineCallable('pairCustomToken', registerMember);
export const revokePairing = defineCallable('revokePairing', revokeRoom);
export const deleteMyData = defineCallable('deleteMyData', deleteUserData);
export const getSupportedModels = defineCallable('getSupportedModels', readSupportedModels);
export const submitFeedback = defineCallable('submitFeedback', storeFeedback);

/** Runs when the TTL policy deletes the room of an offer that never became a pairing. */
export const cleanUpExpiredOffer = onDocumentDeleted(
  { ...FUNCTION_OPTIONS, document: 'rooms/{roomId}' },
  (event) => deleteOfferUser(event.params.roomId),
);
