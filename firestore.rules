rules_version = '2';

// Whatever no rule allows is denied. Only the Cloud Functions access room documents, config,
// feedback, rateLimits and usedProofs, and only they set the claims roomId, role and publicKey.
service cloud.firestore {
  match /databases/{database}/documents {
    match /rooms/{roomId} {
      function getRoom() {
        return get(/databases/$(database)/documents/rooms/$(roomId)).data;
      }

      function hasRoomToken() {
        return request.auth != null && request.auth.token.get('roomId', null) == roomId;
      }

      // An ID token outlives revocation, so every request checks the room.
      function isMember(state) {
        return hasRoomToken()
          && getRoom().state == state
          && getRoom().pairingId == request.auth.uid
          && getRoom()[request.auth.token.role + 'PubKey'] == request.auth.token.publicKey;
      }

      function isActiveMember() {
        return isMember('active');
      }

      function isPendingMember() {
        return isMember('pending') && request.time < getRoom().expiresAt;
      }

      function isAbsentOrOwn() {
        return resource == null || resource.data.senderRole == request.auth.token.role;
      }

      function isText(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      function hasExactKeys(value, keys) {
        return value is map && value.keys().hasAll(keys) && value.keys().hasOnly(keys);
      }

      // Clients set expiresAt at most 24 hours ahead; the extra hour tolerates their clock estimate.
      function hasValidMetadata(document) {
        return document.senderRole == request.auth.token.role
          && document.createdAt == request.time
          && document.expiresAt is timestamp
          && document.expiresAt > request.time
          && document.expiresAt <= request.time + duration.value(25, 'h');
      }

      match /events/{eventId} {
        function isValidEvent(event) {
          return hasExactKeys(event, [
              'v', 'id', 'type', 'pairingId', 'ts', 'payload', 'sig',
              'senderRole', 'createdAt', 'expiresAt'
            ])
            && hasValidMetadata(event)
            && event.v == 1
            && event.pairingId == request.auth.uid
            && isText(event.id, 36)
            && isText(event.ts, 40)
            && isText(event.sig, 88)
            && hasExactKeys(event.payload, ['data']);
        }

        function hasType(type, maxDataLength) {
          return request.resource.data.type == type
            && isText(request.resource.data.payload.data, maxDataLength);
        }

        function isHandshake() {
          return hasType('handshake', 4 * 1024);
        }

        // A revoked room's only event is its signed revocation, which a listening peer must receive.
        // A listener also gets single events, to confirm that they were deleted.
        allow read: if isActiveMember()
          || isPendingMember()
          || (hasRoomToken() && getRoom().state == 'revoked');
        allow create: if isActiveMember()
          && isValidEvent(request.resource.data)
          && (isHandshake() || hasType('sealed', 900 * 1024) || hasType('pair.revoked', 0));
        allow create: if isPendingMember() && isValidEvent(request.resource.data) && isHandshake();
        allow delete: if (isActiveMember() || isPendingMember()) && isAbsentOrOwn();
      }

      match /objects/{key} {
        // TTL deletion lags by up to a day, so reads enforce the lifetime.
        function isUnexpired(object) {
          return request.time < object.expiresAt
            && request.time < object.createdAt + duration.value(24, 'h');
        }

        allow get: if isActiveMember() && (resource == null || isUnexpired(resource.data));
        allow create, update: if isActiveMember()
          && isAbsentOrOwn()
          && key.matches('[A-Za-z0-9_-]{1,128}')
          && hasExactKeys(request.resource.data, ['data', 'senderRole', 'createdAt', 'expiresAt'])
          && hasValidMetadata(request.resource.data)
          && isText(request.resource.data.data, 960 * 1024);
        allow delete: if isActiveMember() && isAbsentOrOwn();
      }
    }
  }
}
