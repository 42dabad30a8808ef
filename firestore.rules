rules_version = '2';

// The app has no sign-in, so no client owns a document and no client may write one.
// Functions and the importer use the Admin SDK, to which these rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    match /schools/{schoolId} {
      allow get, list: if true;
    }

    match /popularSubjects/{schoolId} {
      allow get, list: if true;
    }

    // Listing would bypass the search quota. Course ids are random and come only from a search.
    match /courses/{courseId} {
      allow get: if true;
    }
  }
}
