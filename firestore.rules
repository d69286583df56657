rules_version = '2';

// Anything not allowed here is written only by Cloud Functions, which bypass these rules.
// No rule allows a delete: a delete cannot carry a device tag, so deletes are operations.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collectionName, id) {
      return /databases/$(database)/documents/$(collectionName)/$(id);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembershipPath(workspaceId) {
      return getPath('memberships', workspaceId + '_' + request.auth.uid);
    }

    function isMember(workspaceId) {
      return request.auth != null && exists(getMembershipPath(workspaceId));
    }

    function hasRole(workspaceId, roles) {
      return isMember(workspaceId) && get(getMembershipPath(workspaceId)).data.role in roles;
    }

    // A missing document is readable, so that a screen can tell "deleted" from "refused".
    function canReadWorkspaceDocument() {
      return request.auth != null && (resource == null || isMember(resource.data.workspaceId));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 1, 120) && value.trim().size() > 0;
    }

    function isTagged(deviceClasses) {
      return request.resource.data.deviceClass in deviceClasses && request.resource.data.updatedAt == request.time;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys()
        .hasOnly(fields.concat(['deviceClass', 'updatedAt']));
    }

    function isEditingOwner(deviceClasses) {
      return isUser(request.resource.data.ownerId)
        && hasRole(request.resource.data.workspaceId, ['admin', 'designer'])
        && isTagged(deviceClasses);
    }

    function canCreate(id, fields, deviceClasses) {
      let allFields = fields.concat(['workspaceId', 'ownerId', 'createdAt', 'deviceClass', 'updatedAt']);
      return isEditingOwner(deviceClasses)
        && id.matches('[A-Za-z0-9_-]{1,128}')
        && request.resource.data.keys().hasAll(allFields)
        && request.resource.data.keys().hasOnly(allFields)
        && request.resource.data.createdAt == request.time;
    }

    // workspaceId and ownerId are never among `fields`, so they cannot change.
    function canUpdate(fields, deviceClasses) {
      return isEditingOwner(deviceClasses) && changesOnly(fields);
    }

    function isOpenInWorkspace(collectionName, id) {
      let target = get(getPath(collectionName, id)).data;
      return target.workspaceId == request.resource.data.workspaceId && !target.get('isDeleting', false);
    }

    // True when `field` is null, unchanged, or the id of a document of `collectionName` in the same workspace.
    function isValidReference(field, collectionName) {
      let id = request.resource.data[field];
      return id == null
        || (resource != null && resource.data[field] == id)
        || (id is string && isOpenInWorkspace(collectionName, id));
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && isTagged(['phone', 'tablet', 'web'])
        && changesOnly(['name', 'unitSystem', 'lastWorkspaceId'])
        && isName(request.resource.data.name)
        && request.resource.data.unitSystem in ['metric', 'imperial']
        && (request.resource.data.lastWorkspaceId == resource.data.lastWorkspaceId
          || isMember(request.resource.data.lastWorkspaceId));
    }

    match /workspaces/{workspaceId} {
      allow get: if isMember(workspaceId);
      allow update: if isUser(resource.data.ownerId)
        && hasRole(workspaceId, ['admin', 'designer'])
        && isTagged(['tablet', 'web'])
        && changesOnly(['name'])
        && isName(request.resource.data.name);
    }

    match /memberships/{id} {
      allow read: if isUser(resource.data.userId) || isMember(resource.data.workspaceId);
    }

    match /invitations/{id} {
      allow read: if hasRole(resource.data.workspaceId, ['admin']);
    }

    match /projects/{id} {
      function isValidProject() {
        return isName(request.resource.data.name)
          && request.resource.data.status in ['active', 'archived']
          && isValidReference('clientId', 'clients');
      }

      allow read: if canReadWorkspaceDocument();
      allow create: if canCreate(id, ['name', 'status', 'clientId'], ['tablet', 'web']) && isValidProject();
      allow update: if canUpdate(['name', 'status', 'clientId'], ['tablet', 'web'])
        && !resource.data.get('isDeleting', false)
        && isValidProject();
    }

    match /clients/{id} {
      function isValidClient() {
        let client = request.resource.data;
        return isName(client.name)
          && (client.contact == null || isText(client.contact, 1, 200))
          && isText(client.notes, 0, 5000);
      }

      allow read: if canReadWorkspaceDocument();
      allow create: if canCreate(id, ['name', 'contact', 'notes'], ['tablet', 'web']) && isValidClient();
      allow update: if canUpdate(['name', 'contact', 'notes'], ['tablet', 'web'])
        && !resource.data.get('isDeleting', false)
        && isValidClient();
    }

    match /opportunities/{id} {
      function getOpportunityFields() {
        return ['title', 'clientId', 'stage', 'valueMinorUnits', 'followUpDate', 'projectId'];
      }

      function isValidOpportunity() {
        let opportunity = request.resource.data;
        let value = opportunity.valueMinorUnits;
        return isName(opportunity.title)
          && opportunity.stage in ['lead', 'proposal', 'won', 'lost']
          && (value == null || (value is int && value >= 0 && value <= 1000000000000))
          && (opportunity.followUpDate == null || opportunity.followUpDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
          && isValidReference('clientId', 'clients')
          && isValidReference('projectId', 'projects');
      }

      allow read: if canReadWorkspaceDocument();
      allow create: if canCreate(id, getOpportunityFields(), ['tablet', 'web']) && isValidOpportunity();
      allow update: if canUpdate(getOpportunityFields(), ['tablet', 'web']) && isValidOpportunity();
    }

    match /sofaConfigs/{id} {
      function getSofaFields() {
        return ['name', 'line', 'modules', 'leftArm', 'rightArm', 'finish', 'widthCm', 'depthCm', 'placement'];
      }

      // The scan is not looked up: a sofa stays editable after its scan is deleted.
      function isValidPlacement(placement) {
        return placement.keys().hasOnly(['scanId', 'story', 'x', 'y', 'angleDeg'])
          && placement.scanId.matches('[A-Za-z0-9_-]{1,128}')
          && placement.story is int
          && math.abs(placement.x) <= 10000 && math.abs(placement.y) <= 10000 && math.abs(placement.angleDeg) <= 360;
      }

      function isValidSofa() {
        let sofa = request.resource.data;
        return isName(sofa.name)
          && isOpenInWorkspace('projects', sofa.projectId)
          && sofa.line in ['lineA', 'lineB']
          && sofa.modules is list && sofa.modules.size() >= 1 && sofa.modules.size() <= 12
          && sofa.modules.hasOnly(['narrowSeat', 'mediumSeat', 'wideSeat', 'corner', 'chaise', 'ottoman'])
          && [sofa.leftArm, sofa.rightArm].hasOnly(['wide', 'slim', 'none'])
          && isText(sofa.finish, 1, 60)
          && sofa.widthCm is int && sofa.widthCm > 0 && sofa.depthCm is int && sofa.depthCm > 0
          && (sofa.placement == null || isValidPlacement(sofa.placement));
      }

      allow read: if canReadWorkspaceDocument();
      allow create: if canCreate(id, getSofaFields().concat(['projectId']), ['tablet', 'web']) && isValidSofa();
      allow update: if canUpdate(getSofaFields(), ['tablet', 'web']) && isValidSofa();
    }

    match /moodboards/{id} {
      function isValidMoodboard() {
        let moodboard = request.resource.data;
        return isName(moodboard.title)
          && isValidReference('projectId', 'projects')
          && moodboard.items is list && moodboard.items.size() <= 60
          && moodboard.slides is list && moodboard.slides.size() <= 30
          && moodboard.revision is int;
      }

      // A tab that has not seen the latest save sends a revision that is already taken.
      function isNextRevision() {
        return request.resource.data.revision == resource.data.revision + 1;
      }

      allow read: if canReadWorkspaceDocument();
      allow create: if canCreate(id, ['title', 'projectId', 'items', 'slides', 'revision'], ['web'])
        && request.resource.data.revision == 0
        && isValidMoodboard();
      allow update: if canUpdate(['title', 'projectId', 'items', 'slides', 'revision'], ['web'])
        && (changesOnly(['title', 'projectId']) || isNextRevision())
        && isValidMoodboard();
    }

    match /assets/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /versions/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /generationJobs/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /jobRequests/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /scans/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /shopLookResults/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /activityEvents/{id} {
      allow read: if canReadWorkspaceDocument();
    }

    match /consents/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /creditLedger/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /creditBalances/{userId} {
      allow get: if isUser(userId);
    }

    // billingAccounts and storeTransactions have no rule: only the server reads them.
    match /subscriptions/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /catalogItems/{id} {
      allow read: if request.auth != null;
    }

    match /catalogRevisions/{id} {
      allow read: if request.auth != null;
    }

    match /featureFlags/{id} {
      allow read: if request.auth != null;
    }
  }
}
