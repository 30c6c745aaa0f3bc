rules_version = '2';

// Clients read through listeners and write only their own live position and preferences.
// Every other write is a Cloud Function. A collection that is not listed here is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSelf(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A claim stays valid for an hour, so each check also reads the member document.
    function getMember() {
      return get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
    }

    function isMemberOf(companyId) {
      return request.auth != null
        && request.auth.token.get('companyId', null) == companyId
        && getMember().companyId == companyId
        && getMember().active;
    }

    function hasRoleIn(companyId, roles) {
      return isMemberOf(companyId)
        && request.auth.token.role in roles
        && getMember().role in roles;
    }

    function isManagerOf(companyId) {
      return hasRoleIn(companyId, ['manager', 'admin']);
    }

    function isOwnDocument() {
      return isMemberOf(resource.data.companyId) && isSelf(resource.data.driverId);
    }

    function isValidProfileChange(member, previousMember) {
      return member.diff(previousMember).affectedKeys().hasOnly(['name', 'language', 'sharingPaused'])
        && member.name is string && member.name.trim().size() > 0 && member.name.size() <= 50
        && member.language in ['ko', 'en']
        && member.sharingPaused is bool;
    }

    function isSharingAllowed(member) {
      return member.locationConsent != null && member.locationConsent.isGranted && !member.sharingPaused;
    }

    function isValidLivePosition(position) {
      return position.keys().hasOnly(['companyId', 'coordCipher', 'routeId', 'currentSeq', 'updatedAt', 'expiresAt'])
        && position.coordCipher is string && position.coordCipher.size() <= 512
        && (position.routeId == null || (position.routeId is string && position.routeId.size() <= 160))
        && (position.currentSeq == null || position.currentSeq is int)
        && position.updatedAt == request.time
        && position.expiresAt is timestamp && position.expiresAt < request.time + duration.value(2, 'd');
    }

    match /companies/{companyId} {
      allow get: if isMemberOf(companyId);
    }

    match /members/{uid} {
      // A user without a company, or a deactivated one, learns that from their own document.
      allow get: if isSelf(uid);
      allow read: if isManagerOf(resource.data.companyId);
      allow update: if isSelf(uid)
        && isMemberOf(resource.data.companyId)
        && isValidProfileChange(request.resource.data, resource.data);
    }

    match /invites/{inviteId} {
      allow read: if hasRoleIn(resource.data.companyId, ['admin']);
    }

    match /vehicles/{vehicleId} {
      allow read: if isMemberOf(resource.data.companyId);
    }

    match /orders/{orderId} {
      allow read: if isManagerOf(resource.data.companyId);
    }

    match /dispatchDays/{dayId} {
      allow read: if isManagerOf(resource.data.companyId);
    }

    match /routes/{routeId} {
      allow read: if isManagerOf(resource.data.companyId)
        || (isOwnDocument() && resource.data.isDraft == false);
    }

    match /routeStops/{stopId} {
      allow read: if isManagerOf(resource.data.companyId)
        || (isOwnDocument() && resource.data.isDraft == false);
    }

    match /trips/{tripId} {
      allow read: if isManagerOf(resource.data.companyId) || isOwnDocument();
    }

    match /tripRevisions/{revisionId} {
      allow read: if isManagerOf(resource.data.companyId) || isOwnDocument();
    }

    match /notifications/{notificationId} {
      allow read: if isOwnDocument();
    }

    match /locationAccessLogs/{logId} {
      allow read: if isOwnDocument();
    }

    match /live/{driverId} {
      allow read: if isManagerOf(resource.data.companyId);
      allow create, update: if isSelf(driverId)
        && isMemberOf(request.resource.data.companyId)
        && isSharingAllowed(getMember())
        && isValidLivePosition(request.resource.data);
      allow delete: if isSelf(driverId);
    }
  }
}
