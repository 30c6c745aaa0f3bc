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

    match /companies/{companyId} {
      allow get: if isMemberOf(companyId);
    }

    match /members/{uid} {
      // A user without a company, or a deactivated one, learns that from their own document.
      allow get: if isSelf(uid);
      allow read: if isManagerOf(resource.data.companyId);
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
    }
  }
}
