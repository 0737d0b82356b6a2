rules_version = '2';

// Anything that no rule below allows is denied.
// Field limits mirror src/constants/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedInAs(memberId) {
      return request.auth != null && request.auth.uid == memberId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
    }

    function isActiveMember() {
      return request.auth != null && getCaller().status == 'active';
    }

    function isActiveOwner(memberId) {
      return isSignedInAs(memberId) && isActiveMember();
    }

    function isActiveStaff() {
      return isActiveMember() && getCaller().role == 'staff';
    }

    // Field values

    function hasExactKeys(value, keys) {
      return value is map && value.keys().toSet() == keys.toSet();
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // size() counts UTF-16 units; matches() counts code points, as the forms do.
    function isShortText(value) {
      return value is string && (value.size() <= 120 || value.matches('(?s).{0,120}'));
    }

    function isTastingLine(value) {
      return value is string && (value.size() <= 140 || value.matches('(?s).{0,140}'));
    }

    // RE2 limits one repetition to 1,000.
    function isLongText(value) {
      return value is string && (value.size() <= 2000 || value.matches('(?s).{1000}.{0,1000}'));
    }

    function isId(value) {
      return value is string && value.size() > 0 && value.size() <= 256;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // Private records

    function isTombstone(data) {
      return 'deletedAt' in data;
    }

    function hasCallerPrefix(recordId) {
      return recordId[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
    }

    function canGetRecord(ownerField) {
      return isActiveMember() && (resource == null || isSignedInAs(resource.data[ownerField]));
    }

    function canWriteRecord(recordId, ownerField, contentKeys) {
      let data = request.resource.data;
      let commonKeys = ['id', ownerField, 'updatedAt', 'syncedAt'];
      return canGetRecord(ownerField)
        && isSignedInAs(data[ownerField])
        && data.id == recordId
        && data.updatedAt is int
        && data.syncedAt == request.time
        && data.get('deletedAt', 0) is int
        && hasExactKeys(data, commonKeys.concat(isTombstone(data) ? ['deletedAt'] : contentKeys));
    }

    function isLatestVersion() {
      return resource == null || request.resource.data.updatedAt > resource.data.updatedAt;
    }

    match /tastings/{recordId} {
      function areValidScores(scores) {
        return hasExactKeys(scores, ['draw', 'burn', 'construction', 'flavour'])
          && isIntegerInRange(scores.draw, 1, 10)
          && isIntegerInRange(scores.burn, 1, 10)
          && isIntegerInRange(scores.construction, 1, 10)
          && isIntegerInRange(scores.flavour, 1, 10);
      }

      function areValidThirds(thirds) {
        return thirds is list && thirds.size() == 3
          && isLongText(thirds[0]) && isLongText(thirds[1]) && isLongText(thirds[2]);
      }

      // Rules cannot iterate over a list, so the tags are checked as one string.
      function areValidFlavours(flavours) {
        return flavours is list && flavours.size() <= 64
          && (flavours.size() == 0 || flavours.join(',').matches('[a-zA-Z]{1,32}(,[a-zA-Z]{1,32})*'));
      }

      function isValidTasting(data) {
        return data.kind in ['quick', 'full']
          && (data.registerCigarId == null || isId(data.registerCigarId))
          && isShortText(data.cigarName) && data.cigarName != ''
          && isShortText(data.place)
          && isIntegerInRange(data.rating, 1, 5)
          && isTastingLine(data.line)
          && (data.vitola == null || isShortText(data.vitola))
          && data.takenAt is int
          && (data.scores == null || areValidScores(data.scores))
          && (data.thirds == null || areValidThirds(data.thirds))
          && areValidFlavours(data.flavours)
          && (data.drink == null || isShortText(data.drink))
          && (data.durationMin == null || isIntegerInRange(data.durationMin, 1, 600))
          && (data.boxId == null || isId(data.boxId));
      }

      allow get: if canGetRecord('ownerId');
      allow list: if isActiveOwner(resource.data.ownerId);
      allow create, update: if isLatestVersion()
        && canWriteRecord(recordId, 'ownerId', [
          'kind', 'registerCigarId', 'cigarName', 'place', 'rating', 'line', 'vitola',
          'takenAt', 'scores', 'thirds', 'flavours', 'drink', 'durationMin', 'boxId'])
        && (isTombstone(request.resource.data) || isValidTasting(request.resource.data));
    }

    match /boxes/{recordId} {
      function isValidDecodedCode(decoded) {
        return hasExactKeys(decoded, ['factory', 'month', 'year'])
          && (decoded.factory == null || isShortText(decoded.factory))
          && (decoded.month == null || isIntegerInRange(decoded.month, 1, 12))
          && (decoded.year == null || decoded.year is int);
      }

      function isValidBox(data) {
        return isShortText(data.line)
          && isShortText(data.cigarName) && data.cigarName != ''
          && (data.registerCigarId == null || isId(data.registerCigarId))
          && isShortText(data.boxCode)
          && isValidDecodedCode(data.decoded)
          && isIntegerInRange(data.quantity, 1, 500)
          && isCalendarDate(data.purchasedOn)
          && (data.price == null || isNumberInRange(data.price, 0, 100000000))
          && isCalendarDate(data.readyOn)
          && isShortText(data.location);
      }

      // Deleting a box deletes its ledger, so the tombstone wins whatever its updatedAt.
      function canReplaceBox() {
        return resource == null
          || (!isTombstone(resource.data) && (isTombstone(request.resource.data) || isLatestVersion()));
      }

      allow get: if canGetRecord('ownerId');
      allow list: if isActiveOwner(resource.data.ownerId);
      allow create, update: if canReplaceBox()
        && canWriteRecord(recordId, 'ownerId', [
          'line', 'cigarName', 'registerCigarId', 'boxCode', 'decoded', 'quantity',
          'purchasedOn', 'price', 'readyOn', 'location'])
        && (isTombstone(request.resource.data) || isValidBox(request.resource.data));
    }

    match /ledger/{recordId} {
      function isValidLedgerEntry(data) {
        return isId(data.boxId)
          && data.direction in ['in', 'out']
          && isIntegerInRange(data.count, 1, 500)
          && data.at is int
          && (data.tastingId == null || isId(data.tastingId))
          && (data.note == null || isShortText(data.note));
      }

      allow get: if canGetRecord('ownerId');
      allow list: if isActiveOwner(resource.data.ownerId);
      allow create, update: if isLatestVersion()
        && canWriteRecord(recordId, 'ownerId', ['boxId', 'direction', 'count', 'at', 'tastingId', 'note'])
        && (isTombstone(request.resource.data) || isValidLedgerEntry(request.resource.data));
    }

    match /readings/{recordId} {
      function isValidReading(data) {
        return isNumberInRange(data.tempC, 0, 40) && isNumberInRange(data.rh, 0, 100) && data.at is int;
      }

      allow get: if canGetRecord('ownerId');
      allow list: if isActiveOwner(resource.data.ownerId);
      allow create, update: if isLatestVersion()
        && canWriteRecord(recordId, 'ownerId', ['tempC', 'rh', 'at'])
        && (isTombstone(request.resource.data) || isValidReading(request.resource.data));
    }

    // The ids of marks, progress and RSVPs can be guessed. Checking the uid in the id
    // makes another member's missing and existing documents indistinguishable.

    match /marks/{recordId} {
      function isValidMark(data) {
        return isId(data.registerCigarId)
          && recordId == request.auth.uid + '_' + data.registerCigarId
          && data.wantToTry is bool && data.tried is bool && data.favourite is bool;
      }

      allow get: if canGetRecord('ownerId') && hasCallerPrefix(recordId);
      allow list: if isActiveOwner(resource.data.ownerId);
      allow create, update: if isLatestVersion()
        && canWriteRecord(recordId, 'ownerId', ['registerCigarId', 'wantToTry', 'tried', 'favourite'])
        && hasCallerPrefix(recordId)
        && (isTombstone(request.resource.data) || isValidMark(request.resource.data));
    }

    match /progress/{recordId} {
      function isValidProgress(data) {
        return isId(data.lessonId)
          && recordId == request.auth.uid + '_' + data.lessonId
          && data.completedAt is int;
      }

      allow get: if canGetRecord('memberId') && hasCallerPrefix(recordId);
      allow list: if isActiveOwner(resource.data.memberId);
      allow create, update: if isLatestVersion()
        && canWriteRecord(recordId, 'memberId', ['lessonId', 'completedAt'])
        && hasCallerPrefix(recordId)
        && (isTombstone(request.resource.data) || isValidProgress(request.resource.data));
    }

    // Every upload also writes this document. syncedAt is the time of the request, not of its commit,
    // so a slow upload could otherwise commit behind the cursor of the member's other phone.
    match /lastUploads/{memberId} {
      allow create, update: if isActiveOwner(memberId)
        && request.resource.data == {'syncedAt': request.time}
        && (resource == null || request.time > resource.data.syncedAt);
    }

    // Documents that the server writes for one member

    match /members/{memberId} {
      function areValidPreferences(data) {
        return data.biometricLock is bool
          && (data.get('pushToken', null) == null || isId(data.pushToken))
          && hasExactKeys(data.notifyPrefs, ['gatherings', 'waitlist', 'ready', 'letters', 'desk'])
          && data.notifyPrefs.values().hasOnly([true, false]);
      }

      // Readable in any status, so that the app's listener receives a suspension.
      allow get: if isSignedInAs(memberId);
      allow update: if isActiveOwner(memberId)
        && changesOnly(['biometricLock', 'notifyPrefs', 'pushToken'])
        && areValidPreferences(request.resource.data);
    }

    match /rsvps/{rsvpId} {
      function hasCallerSuffix() {
        return rsvpId[rsvpId.size() - request.auth.uid.size() - 1:rsvpId.size()] == '_' + request.auth.uid;
      }

      function hasValidCalendarEventIds(data) {
        return data.calendarEventIds is map && data.calendarEventIds.size() <= 200;
      }

      allow get: if canGetRecord('memberId') && hasCallerSuffix();
      allow list: if isActiveOwner(resource.data.memberId);
      allow create: if isActiveOwner(request.resource.data.memberId)
        && hasExactKeys(request.resource.data, ['gatheringId', 'memberId', 'state', 'calendarEventIds'])
        && rsvpId == request.resource.data.gatheringId + '_' + request.auth.uid
        && request.resource.data.state == 'none'
        && hasValidCalendarEventIds(request.resource.data);
      allow update: if isActiveOwner(resource.data.memberId)
        && changesOnly(['calendarEventIds'])
        && hasValidCalendarEventIds(request.resource.data);
    }

    match /deskThreads/{threadId} {
      allow read: if isActiveStaff() || isActiveOwner(resource.data.memberId);
    }

    match /notifications/{notificationId} {
      allow read: if isActiveOwner(resource.data.memberId);
    }

    // Club content

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
          'gatherings', 'attendanceCounts', 'registerCigars', 'lounges',
          'academyModules', 'lessons', 'letters']
        && isActiveMember();
    }
  }
}
