import { collection, doc, getDoc, getDocs } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

/** Adapts the Firebase SDK's clients to the three operations that createBackend needs. */
export function createFirebaseTransport({ firestore, functions }) {
  return {
    async getDocument(collectionName, documentId) {
      const snapshot = await getDoc(doc(firestore, collectionName, documentId));
      return snapshot.data() ?? null;
    },
    async listDocuments(collectionName) {
      const snapshot = await getDocs(collection(firestore, collectionName));
      return snapshot.docs.map((documentSnapshot) => documentSnapshot.data());
    },
    async callFunction(functionName, data) {
      const response = await httpsCallable(functions, functionName)(data);
      return response.data;
    },
  };
}
