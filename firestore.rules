rules_version = '2';

// Anything that no rule allows is denied. Clients write only their own device registrations;
// every shared document changes through a command in Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /restaurants/{restaurantId} {
      // A token stays valid for an hour after a role change, so the Staff record must agree with its claims.
      function hasRole(roles) {
        let staff = get(/databases/$(database)/documents/restaurants/$(restaurantId)/staff/$(request.auth.uid)).data;
        return staff.active
          && staff.role in roles
          && staff.role == request.auth.token.role
          && restaurantId == request.auth.token.restaurantId;
      }

      function isManager() { return hasRole(['owner', 'manager']); }
      function isHost() { return hasRole(['owner', 'manager', 'captain']); }
      function isFloorStaff() { return hasRole(['owner', 'manager', 'captain', 'waiter']); }
      function isStaff() { return hasRole(['owner', 'manager', 'captain', 'waiter', 'kitchen']); }

      allow get: if isStaff();

      match /staff/{id} { allow read: if isStaff(); }
      match /senderCursors/{id} { allow read: if isStaff(); }
      match /orderLines/{id} { allow read: if isStaff(); }

      match /tables/{id} { allow read: if isFloorStaff(); }
      match /categories/{id} { allow read: if isFloorStaff(); }
      match /menuItems/{id} { allow read: if isFloorStaff(); }
      match /tombstones/{id} { allow read: if isFloorStaff(); }
      match /stockItems/{id} { allow read: if isFloorStaff(); }
      match /priceRules/{id} { allow read: if isFloorStaff(); }
      match /hours/{id} { allow read: if isFloorStaff(); }
      match /tabs/{id} { allow read: if isFloorStaff(); }
      match /tabContacts/{id} { allow read: if isFloorStaff(); }
      match /returnedLines/{id} { allow read: if isFloorStaff(); }
      match /guestCalls/{id} { allow read: if isFloorStaff(); }
      match /guestOrders/{id} { allow read: if isFloorStaff(); }
      match /deliveryOrders/{id} { allow read: if isFloorStaff(); }
      match /payments/{id} { allow read: if isFloorStaff(); }
      match /refunds/{id} { allow read: if isFloorStaff(); }
      match /billSettings/{id} { allow read: if isFloorStaff(); }
      match /invoices/{id} { allow read: if isFloorStaff(); }
      match /reservations/{id} { allow read: if isFloorStaff(); }

      match /reservationContacts/{id} { allow read: if isHost(); }

      match /staffContacts/{id} { allow read: if isManager(); }
      match /receipts/{id} { allow read: if isManager(); }
      match /stockMovements/{id} { allow read: if isManager(); }
      match /promos/{id} { allow read: if isManager(); }
      match /qrSettings/{id} { allow read: if isManager(); }
      match /deliveryLinks/{id} { allow read: if isManager(); }
      match /currentShift/{id} { allow read: if isManager(); }
      match /shifts/{id} { allow read: if isManager(); }
      match /dayTotals/{id} { allow read: if isManager(); }
      match /monthTotals/{id} { allow read: if isManager(); }

      match /devices/{deviceId} {
        function isOwnedByCaller(data) { return data.userId == request.auth.uid; }

        function isValidRegistration(data) {
          return data.keys().hasOnly(['id', 'userId', 'pushToken', 'sound', 'registeredAt', 'formatVersion'])
            && data.id == deviceId
            && deviceId.size() <= 128
            && deviceId.split('_')[0] == request.auth.uid
            && data.pushToken is string && data.pushToken.size() <= 4096
            && data.sound is string && data.sound.size() <= 40
            && data.registeredAt is int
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
