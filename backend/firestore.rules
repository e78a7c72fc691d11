rules_version = '2';

// What is not allowed here is denied. Functions write everything but skips, push tokens and messages.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A token lives for an hour, so the stored status decides.
    function isActive(userId) {
      let user = stored('users', userId);
      return user.status == 'active' && user.isAdult;
    }

    function isOwner(userId) {
      return request.auth.uid == userId && isActive(userId);
    }

    function isShown(record) {
      return request.auth.uid in record.visibleTo && isActive(request.auth.uid);
    }

    function hasExactly(record, fields) {
      return record.keys().hasAll(fields) && record.keys().hasOnly(fields);
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-f-]{36}');
    }

    // In every state, so that the app can tell a suspended or refused person why.
    match /users/{userId} {
      allow get: if request.auth.uid == userId;
    }

    match /profiles/{userId} {
      allow get: if isOwner(userId);
    }

    match /photos/{photoId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /plans/{planId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /skips/{userId} {
      // Rules cannot loop, so each write changes one entry and names it.
      function addsOneSkip(next, earlier) {
        return hasExactly(next, ['people', 'skippedUserId'])
          && isUuid(next.skippedUserId)
          && next.people.diff(earlier).affectedKeys().hasOnly([next.skippedUserId])
          && next.people[next.skippedUserId] is int
          && next.people.size() <= 10000;
      }

      allow get, delete: if isOwner(userId);
      allow create: if isOwner(userId) && addsOneSkip(request.resource.data, {});
      allow update: if isOwner(userId) && addsOneSkip(request.resource.data, resource.data.people);
    }

    match /pushTokens/{tokenId} {
      function isValid(record) {
        return hasExactly(record, ['userId', 'token', 'platform', 'addedAt'])
          && record.token is string && record.token.size() > 0 && record.token.size() <= 1024
          && record.platform in ['ios', 'android', 'web']
          && record.addedAt == request.time;
      }

      allow read, delete: if isOwner(resource.data.userId);
      allow create: if isOwner(request.resource.data.userId) && isValid(request.resource.data);
    }

    match /invitations/{invitationId} {
      allow read: if isShown(resource.data);

      match /proposals/{proposalId} {
        allow read: if isShown(stored('invitations', invitationId));
      }
    }

    match /meetings/{meetingId} {
      allow read: if isShown(resource.data);
    }

    match /conversations/{conversationId} {
      allow read: if isShown(resource.data);

      match /messages/{messageId} {
        function isValid(message) {
          return hasExactly(message, ['clientId', 'senderId', 'body', 'sentAt', 'readAt'])
            && isUuid(message.clientId)
            && message.senderId == request.auth.uid
            && message.body is string && message.body.trim().size() > 0 && message.body.size() <= 1000
            && message.sentAt == request.time
            && message.readAt == null;
        }

        // Whoever opened a chat can always be answered.
        function mayWriteIn(conversation) {
          let recipientId = conversation.userIds.removeAll([request.auth.uid])[0];
          return isShown(conversation)
            && isActive(recipientId)
            && (conversation.invitationId != null
              || conversation.openedBy == recipientId
              || stored('profiles', recipientId).messagePolicy == 'everyone');
        }

        allow read: if isShown(stored('conversations', conversationId));
        allow create: if isValid(request.resource.data)
          && mayWriteIn(stored('conversations', conversationId));
      }
    }
  }
}
