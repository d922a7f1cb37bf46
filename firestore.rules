rules_version = '2';

// Anything that no rule allows is denied. Clients write only their own device registrations;
// every shared document changes through a command in Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /restaurants/{restaurantId} {
      function getStaff() {
        return get(/databases/$(database)/documents/restaurants/$(restaurantId)/staff/$(request.auth.uid)).data;
      }

      // A token stays valid for an hour after a role change, so the Staff record must agree with its claims.
      function hasRole(roles) {
        return request.auth != null
          && request.auth.token.get('restaurantId', null) == restaurantId
          && request.auth.token.get('role', null) in roles
          && getStaff().active == true
          && getStaff().role == request.auth.token.role;
      }

      function isManager() { return hasRole(['owner', 'manager']); }
      function isHost() { return hasRole(['owner', 'manager', 'captain']); }
      function isFloorStaff() { return hasRole(['owner', 'manager', 'captain', 'waiter']); }
      function isStaff() { return hasRole(['owner', 'manager', 'captain', 'waiter', 'kitchen']); }

      allow get: if isStaff();

      match /{collection}/{documentId} {
        allow read: if collection in ['staff', 'senderCursors', 'orderLines'] && isStaff();

        allow read: if collection in [
          'tables', 'categories', 'menuItems', 'tombstones', 'stockItems', 'priceRules', 'hours',
          'tabs', 'tabContacts', 'returnedLines', 'guestCalls', 'guestOrders', 'deliveryOrders',
          'payments', 'refunds', 'billSettings', 'invoices', 'reservations'
        ] && isFloorStaff();

        allow read: if collection in ['reservationContacts'] && isHost();

        allow read: if collection in [
          'staffContacts', 'receipts', 'stockMovements', 'promos', 'qrSettings',
          'deliveryLinks',
          'currentShift', 'shifts', 'dayTotals', 'monthTotals'
        ] && isManager();
      }

      match /devices/{deviceId} {
        function isOwnedByCaller(data) { return data.userId == request.auth.uid; }

        function isValidRegistration(data) {
          return data.keys().hasOnly(['id', 'userId', 'pushToken', 'sound', 'updatedAt', 'formatVersion'])
            && data.id == deviceId
            && deviceId.size() <= 128
            && deviceId.split('_')[0] == request.auth.uid
            && data.pushToken is string && data.pushToken.size() <= 4096
            && data.sound is string && data.sound.size() <= 40
            && data.updatedAt is int
            && data.formatVersion is int;
        }

        allow get, delete: if isStaff() && isOwnedByCaller(resource.data);
        allow create, update: if isStaff()
          && isOwnedByCaller(request.resource.data)
          && isValidRegistration(request.resource.data);
      }
    }
  }
}
